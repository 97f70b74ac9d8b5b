from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, call_count):
    """Start `function(index)` in `call_count` threads at once, and return the results."""
    barrier = Barrier(call_count)

    def call_function(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_function, range(call_count)))
