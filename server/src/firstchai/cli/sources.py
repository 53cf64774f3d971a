import typer

commands = typer.Typer(help="Check the configured sources.", no_args_is_help=True)
