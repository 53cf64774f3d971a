import json

import typer
import uvicorn

from firstchai.api.body_limit import DEFAULT_MAX_BODY_BYTES
from firstchai.application import create_api
from firstchai.cli.context import load_runtime
from firstchai.database.migration import migrate_database

commands = typer.Typer()


@commands.command("serve")
def serve_api(
    context: typer.Context, host: str = "127.0.0.1", port: int = 8000, workers: int = 1
) -> None:
    """Serve the API, the public pages and the editor console."""
    load_runtime(context)  # Reports a start-up error once, before any worker starts.
    uvicorn.run(
        "firstchai.application:create_production_application",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=DEFAULT_MAX_BODY_BYTES,
        log_config=None,
        # Request paths hold invite codes and password reset tokens.
        access_log=False,
    )


@commands.command("migrate")
def apply_migrations(context: typer.Context) -> None:
    """Bring the database schema up to date."""
    migrate_database(load_runtime(context, allows_pending_migrations=True).engine)


@commands.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
