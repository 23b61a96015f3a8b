import io

from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from tests.support.database import create_alembic_config


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = output = io.StringIO()

    command.check(config)

    assert output.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table(unmigrated_database_url):
    config = create_alembic_config(unmigrated_database_url)
    command.upgrade(config, "head")

    command.downgrade(config, "base")

    engine = create_engine(unmigrated_database_url, poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]
