import typer

commands = typer.Typer(help="Manage console accounts.", no_args_is_help=True)
