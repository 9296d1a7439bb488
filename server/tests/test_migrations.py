import os
import subprocess
import sys

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from reelcove.extensions import db
from tests.support.databases import create_temporary_database


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_migrations_reverse_and_apply_again(environment):
    with create_temporary_database() as database_url:
        exit_codes = [
            subprocess.call(
                [sys.executable, "-m", "flask", "--app=reelcove.app", "db", *arguments],
                env={**os.environ, **environment, "DATABASE_URL": database_url},
            )
            for arguments in (["upgrade"], ["downgrade", "base"], ["upgrade"])
        ]

    assert exit_codes == [0, 0, 0]
