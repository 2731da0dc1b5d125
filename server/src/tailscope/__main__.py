from tailscope.cli import cli

cli()
