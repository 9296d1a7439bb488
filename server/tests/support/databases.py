import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432"))


def render_database_url(name):
    return SERVER_URL.set(drivername="postgresql", database=name).render_as_string(False)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server that DATABASE_URL names."""
    name = f"reelcove_test_{uuid4().hex}"
    with psycopg.connect(render_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        # No result may depend on the database's time zone being UTC.
        connection.execute(f"ALTER DATABASE {name} SET timezone = 'America/St_Johns'")
        try:
            yield render_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
