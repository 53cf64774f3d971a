import typer

commands = typer.Typer(help="Inspect exchange files.", no_args_is_help=True)
