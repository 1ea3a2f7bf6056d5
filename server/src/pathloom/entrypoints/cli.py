"""The `pathloom` command. Settings come from the environment."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import SystemClock
from pathloom.core.database import create_database_engine
from pathloom.core.errors import DomainError
from pathloom.core.settings import DatabaseSettings
from pathloom.domain.careers import occupations
from pathloom.domain.catalog import starter_catalog
from pathloom.domain.users import operators
from pathloom.entrypoints.http_server import run_api_server
from pathloom.entrypoints.settings import load_settings
from pathloom.entrypoints.worker import create_production_worker
from pathloom.migrations.commands import upgrade_database

ResultT = TypeVar("ResultT")

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API and the live channel. Run one process per core; they can share a port."""
    run_api_server(host, port)


@cli.command("worker")
def run_worker(concurrency: int = 3) -> None:
    """Run the background jobs."""
    create_production_worker().worker_main(
        [
            "--quiet",
            "worker",
            f"--concurrency={concurrency}",
            "--without-gossip",
            "--without-mingle",
        ]
    )


@cli.command("beat")
def run_beat() -> None:
    """Send the job schedule to the workers."""
    # Every job is safe to repeat, so the schedule's state need not outlive the process.
    with TemporaryDirectory() as state_directory:
        create_production_worker().start(["--quiet", "beat", f"--schedule={state_directory}/state"])


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    with exit_on_database_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@cli.command()
def create_operator(
    email: Annotated[str, typer.Option(prompt=True)],
    full_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[
        str,
        typer.Option(
            envvar="OPERATOR_PASSWORD", prompt=True, confirmation_prompt=True, hide_input=True
        ),
    ],
) -> None:
    """Create a platform operator, who sets up MFA at their first sign-in."""
    current_time = SystemClock().get_current_time()
    run_in_transaction(
        lambda db_session: operators.create_operator(
            db_session,
            email=email,
            full_name=full_name,
            password=password,
            current_time=current_time,
        )
    )
    typer.echo(f"Created operator {email}.")


@cli.command()
def load_starter_catalog() -> None:
    """Load the starter assessments and occupations that are not in the database yet."""
    current_time = SystemClock().get_current_time()
    titles = run_in_transaction(
        lambda db_session: starter_catalog.load_starter_catalog(db_session, current_time)
    )
    occupation_count = run_in_transaction(occupations.load_starter_occupations)
    typer.echo(f"Loaded {len(titles)} assessments and {occupation_count} occupations.")


@cli.command()
def import_occupations(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Replace the listed occupations with those of the O*NET text files in DIRECTORY."""
    occupation_count = run_in_transaction(
        lambda db_session: occupations.import_occupations(db_session, directory)
    )
    typer.echo(f"Imported {occupation_count} occupations.")


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        sys.exit(f"PostgreSQL at DATABASE_URL refused the command: {error.orig}")
    except OSError as error:
        sys.exit(f"Cannot reach PostgreSQL at DATABASE_URL: {error}")


def run_in_transaction(service: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Return the result of `service`, or exit with the reason for its refusal."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)

    async def call_service() -> ResultT:
        try:
            async with AsyncSession(engine) as db_session, db_session.begin():
                return await service(db_session)
        finally:
            await engine.dispose()

    try:
        with exit_on_database_error():
            return asyncio.run(call_service())
    except DomainError as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
