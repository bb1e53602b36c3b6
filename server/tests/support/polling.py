import time
from collections.abc import Callable
from typing import TypeVar

# Bounds a hang. No test depends on how fast a condition is reached.
TIMEOUT_SECONDS = 30

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result]) -> Result:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met within {TIMEOUT_SECONDS} seconds")
        time.sleep(0.02)
    return result
