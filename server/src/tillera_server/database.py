"""The engine, the declarative base and the classification of database errors."""

import asyncio
from collections.abc import Callable, Sequence
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Request
from psycopg.errors import UndefinedTable
from sqlalchemy import Engine, Executable, MetaData, Row, create_engine
from sqlalchemy.exc import DBAPIError, SQLAlchemyError
from sqlalchemy.orm import DeclarativeBase

# libpq raises a lower connect_timeout to 2 seconds.
CONNECTION_TIMEOUT_SECONDS = 2
READ_TIMEOUT_SECONDS = 4

ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
            # Ends a query on an open connection whose host has stopped acknowledging packets.
            "tcp_user_timeout": CONNECTION_TIMEOUT_SECONDS * 1000,
        },
    )


async def get_engine(request: Request) -> Engine:
    engine: Engine = request.app.state.engine
    return engine


EngineDependency = Annotated[Engine, Depends(get_engine)]


async def run_with_timeout(read: Callable[..., ResultT], *arguments: object) -> ResultT:
    """Run the blocking function `read` in a thread, and stop waiting for it at the timeout."""
    # libpq waits indefinitely for a server that keeps its connections open but does not answer.
    try:
        return await asyncio.wait_for(asyncio.to_thread(read, *arguments), READ_TIMEOUT_SECONDS)
    except TimeoutError as error:
        raise SQLAlchemyError(f"no answer within {READ_TIMEOUT_SECONDS} seconds") from error


def fetch_rows(engine: Engine, query: Executable, **parameters: object) -> Sequence[Row[Any]]:
    """Run one read-only query in one round trip: no BEGIN, ROLLBACK or pool ping."""

    def execute_query() -> Sequence[Row[Any]]:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            return connection.execute(query, parameters).all()

    try:
        return execute_query()
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        # The pooled connection predates a PostgreSQL restart; the pool has now discarded it.
        return execute_query()


def describe_database_error(error: SQLAlchemyError) -> str:
    cause = error.orig if isinstance(error, DBAPIError) else error
    if isinstance(cause, UndefinedTable):
        return "The database at DATABASE_URL is not migrated. Run `alembic upgrade head`."
    first_line = str(cause).partition("\n")[0]
    return f"The database at DATABASE_URL failed: {first_line}"
