"""Every HTTP route, read from the code so that tests cover new routes automatically."""

import re
from uuid import uuid4

from obsteady.main import create_app

OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in create_app().openapi()["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_ROUTES = [("POST", "/auth/login"), ("GET", "/health")]
PROTECTED_ROUTES = [route for route in OPERATIONS if route not in PUBLIC_ROUTES]


def fill_path(path: str, record_id: object = None) -> str:
    """Substitute the path parameter. The default is an unknown UUID."""
    return re.sub(r"\{\w+\}", lambda _match: str(record_id or uuid4()), path)
