"""The real programs, as child processes on loopback ports of their own."""

import os
import re
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import requests

from tests.support.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


@contextmanager
def run_process(arguments, environment, log_path):
    with log_path.open("w") as log:
        process = subprocess.Popen(
            arguments,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log,
            stderr=log,
        )
    try:
        yield process
    finally:
        process.terminate()
        process.wait(30)


@contextmanager
def run_instance(environment, log_path):
    """Yield the URL of a gunicorn instance."""
    arguments = [sys.executable, "-m", "gunicorn", "--bind=127.0.0.1:0", "--graceful-timeout=1"]
    with run_process(arguments, environment, log_path):
        url = wait_until(lambda: re.search(r"Listening at: (\S+)", log_path.read_text())).group(1)
        requests.get(f"{url}/health", timeout=30)
        yield url


def run_worker(environment, log_path):
    arguments = ["--app=reelcove.worker", "worker", "--pool=solo", "--loglevel=INFO"]
    return run_process([sys.executable, "-m", "celery", *arguments], environment, log_path)


@contextmanager
def run_redis(port, log_path):
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process([*arguments, "--dir", log_path.parent], {}, log_path):
        wait_until(lambda: "Ready to accept connections" in log_path.read_text())
        yield
