from tutti.cli import app

app(prog_name="tutti")
