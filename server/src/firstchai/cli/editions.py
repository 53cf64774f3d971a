import typer

commands = typer.Typer(help="Build editions.", no_args_is_help=True)
