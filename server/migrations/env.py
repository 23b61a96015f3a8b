"""Runs the migrations on the database at DATABASE_URL."""

import logging

from alembic import context

import tillera_server.forecast.models
import tillera_server.reference.models  # noqa: F401  (both imports register tables on Base)
from tillera_server.database import Base, create_database_engine
from tillera_server.settings import DatabaseSettings

logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

# The tests and benchmarks pass the address of their temporary database as an attribute.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
