from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

Result = TypeVar("Result")


def run_concurrently(functions: Sequence[Callable[[], Result]]) -> list[Result]:
    """Start all functions at the same moment, and return their results in order."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function: Callable[[], Result]) -> Result:
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
