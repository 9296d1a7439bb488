import itertools
import os
import secrets
from ipaddress import IPv4Address

import flask_migrate
import psycopg
import pytest
import redis
from aiosmtpd.controller import Controller

from reelcove.app import create_app
from tests.support.builders import create_email
from tests.support.databases import create_temporary_database
from tests.support.device import Device
from tests.support.inbox import Inbox
from tests.support.processes import find_free_port

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")
client_addresses = (str(IPv4Address("127.1.0.0") + offset) for offset in itertools.count(1))


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def inbox(smtp_server):
    return smtp_server.handler


@pytest.fixture(scope="session")
def redis_key_prefix():
    prefix = f"reelcove-test-{secrets.token_hex(8)}"
    yield prefix
    with redis.Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"{prefix}*"):
            client.delete(key)


@pytest.fixture(scope="session")
def environment(smtp_server, redis_key_prefix):
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": REDIS_URL,
            "REDIS_KEY_PREFIX": redis_key_prefix,
            "JWT_SECRET_KEY": secrets.token_hex(32),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(smtp_server.port),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "Reelcove <sign-in@example.test>",
            # Without cached bytecode, each child process compiles its libraries for seconds.
            "PYTHONDONTWRITEBYTECODE": "",
        }


@pytest.fixture(scope="session")
def app(environment):
    """The application in this process, where jobs run at once instead of in a worker."""
    app = create_app(environment)
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def database(app, environment):
    with psycopg.connect(environment["DATABASE_URL"], autocommit=True) as connection:
        yield connection


@pytest.fixture
def create_client(app):
    def create_client():
        """Each client has its own address, and so its own rate limits."""
        client = app.test_client(use_cookies=False)
        client.environ_base["REMOTE_ADDR"] = next(client_addresses)
        return client

    return create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def request_code(client, inbox):
    def request_code(email):
        client.post("/auth/request", json={"email": email})
        return inbox.take_code(email)

    return request_code


@pytest.fixture
def sign_in(client, request_code):
    def sign_in(email):
        response = client.post("/auth/verify", json={"email": email, "code": request_code(email)})
        return Device(client, email, response.json)

    return sign_in


@pytest.fixture
def device(sign_in, email):
    return sign_in(email)


@pytest.fixture
def other_user_device(sign_in):
    return sign_in(create_email())
