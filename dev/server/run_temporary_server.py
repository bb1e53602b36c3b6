"""Run the API on a temporary database until stdin closes. Prints both URLs as a JSON line."""

import json
import sys

from tests.support.database import create_database
from tests.support.server import run_server

with create_database() as database, run_server(database) as server:
    print(json.dumps({"apiUrl": server.url, "databaseUrl": database.url}), flush=True)
    sys.stdin.read()
