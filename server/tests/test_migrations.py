import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from reelcove.extensions import db


@pytest.fixture(autouse=True)
def enter_app_context(app):
    with app.app_context():
        yield


def test_migrations_match_the_models():
    with db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_migrations_reverse_completely():
    flask_migrate.downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()

    assert table_names == ["alembic_version"]
