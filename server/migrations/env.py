from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing both entry points registers the models of every domain.
import kurso.app
import kurso.worker  # noqa: F401
from kurso.database import Model
from kurso.settings import Settings


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Excludes the tables that Celery's SQLAlchemy broker creates for itself."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


settings: Settings = context.config.attributes.get("settings") or Settings()

with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Model.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
