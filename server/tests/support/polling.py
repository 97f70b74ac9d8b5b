import time

# Only ends a test that would otherwise hang.
TIMEOUT_SECONDS = 90


def wait_until(get_value):
    """Return the first truthy result of `get_value()`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {TIMEOUT_SECONDS} s")
        time.sleep(0.02)
    return value
