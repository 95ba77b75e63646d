import sys

from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import create_temporary_database
from kurso.migration import create_alembic_config, migrate_database
from kurso.settings import Settings


def test_migrations_match_the_models(settings, capsys):
    config = create_alembic_config(settings)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_downgrade_to_base_drops_every_table():
    with create_temporary_database() as database_url:
        settings = Settings(database_url=database_url)
        migrate_database(settings)

        command.downgrade(create_alembic_config(settings), "base")

        engine = create_engine(settings.sqlalchemy_url, poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
