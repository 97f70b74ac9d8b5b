from alembic import context
from sqlalchemy import NullPool, create_engine

from app.core.database import build_sqlalchemy_url
from app.core.logs import configure_logging
from app.core.settings import DatabaseSettings
from app.models import metadata


def run_migrations() -> None:
    config = context.config
    is_command_line = config.cmd_opts is not None
    if is_command_line:
        configure_logging()

    database_url = config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=metadata)
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
