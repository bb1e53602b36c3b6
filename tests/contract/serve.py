"""Serve the API from a temporary database until stdin closes.

Prints the server's URL, and then a new institution's credentials for each line of stdin, as JSON.
"""

import json
import sys

from tests.support.accounts import create_login
from tests.support.database import create_database
from tests.support.server import run_server

with create_database() as database, run_server(database) as server:
    print(json.dumps(server.url), flush=True)
    for _line in sys.stdin:
        print(json.dumps(create_login(database).credentials), flush=True)
