import typer

commands = typer.Typer(help="Inspect feed files.", no_args_is_help=True)
