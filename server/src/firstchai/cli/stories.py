import typer

commands = typer.Typer(help="Check stories against their sources.", no_args_is_help=True)
