import time


def wait_until(get_value, timeout_seconds=30):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition not met: timeout_seconds={timeout_seconds}")
        time.sleep(0.01)
    return value
