import typer

commands = typer.Typer(help="Build Voices pieces.", no_args_is_help=True)
