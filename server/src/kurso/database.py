"""The engine, the declarative base and the request-scoped session."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import ARRAY, DateTime, MetaData, TableValuedAlias, Text, func, literal
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry
from sqlalchemy.types import TypeEngine

from kurso.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
# Below the app's request timeout, so that an overloaded process replies 503 in time.
POOL_TIMEOUT_SECONDS = 8
# JIT compilation of the alert queries takes longer than it saves.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off"

SessionFactory = async_sessionmaker[AsyncSession]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def unnest_rows(
    rows: Sequence[Sequence[object]], **type_by_column: TypeEngine[Any]
) -> TableValuedAlias:
    """Returns `rows` as a table expression that binds one array parameter per column."""
    arrays = (
        literal([row[index] for row in rows], ARRAY(column_type))
        for index, column_type in enumerate(type_by_column.values())
    )
    return func.unnest(*arrays).table_valued(*type_by_column).render_derived()


@asynccontextmanager
async def open_database(settings: Settings) -> AsyncIterator[SessionFactory]:
    """Yields a session factory whose connection pool is closed on exit."""
    engine = create_async_engine(
        settings.sqlalchemy_url,
        pool_pre_ping=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": CONNECTION_OPTIONS},
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = connection.app.state.session_factory
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a 2xx reply implies a durable write.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
