"""Socket.IO across real instances. Requests go to this process, sockets to gunicorn."""

import queue

import pytest
import redis
import socketio

from tests.support.builders import build_playlist
from tests.support.http import create_requester
from tests.support.polling import wait_until
from tests.support.processes import run_instance

EVENT_TIMEOUT_SECONDS = 15


@pytest.fixture(scope="module")
def instance_url(app, environment, tmp_path_factory):
    with run_instance(environment, tmp_path_factory.mktemp("instance") / "log") as url:
        yield url


@pytest.fixture
def connect_socket(instance_url, environment):
    clients = []

    def connect_socket(auth, **websocket_options):
        """Return a function that waits for the socket's next event."""
        events = queue.Queue()
        client = socketio.Client(reconnection=False, websocket_extra_options=websocket_options)
        client.on("*", lambda *event: events.put(event))
        client.on("disconnect", lambda reason: events.put(("disconnect", reason)))
        clients.append(client)
        client.connect(
            instance_url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )
        # An instance subscribes to Redis in the background, at its first connection.
        with redis.Redis.from_url(environment["REDIS_URL"]) as connection:
            wait_until(lambda: connection.pubsub_channels(f"{environment['REDIS_KEY_PREFIX']}:*"))
        return lambda: events.get(timeout=EVENT_TIMEOUT_SECONDS)

    yield connect_socket
    for client in clients:
        client.disconnect()


def test_a_push_to_one_instance_notifies_a_client_of_another(device, connect_socket):
    get_event = connect_socket({"token": device.token})

    device.push(build_playlist())

    assert get_event() == ("sync.changed",)


def test_a_push_notifies_a_client_of_the_same_instance(device, connect_socket, instance_url):
    get_event = connect_socket({"token": device.token})
    send_request = create_requester(instance_url, device.token)

    send_request("POST", "/sync/push", json={"records": [build_playlist()]})

    assert get_event() == ("sync.changed",)


def test_a_backup_deletion_notifies(device, connect_socket):
    get_event = connect_socket({"token": device.token})

    device.request("DELETE", "/sync/backup")

    assert get_event() == ("sync.changed",)


def test_a_push_does_not_notify_another_user(device, other_user_device, connect_socket):
    get_event = connect_socket({"token": device.token})
    get_other_user_event = connect_socket({"token": other_user_device.token})

    device.push(build_playlist())
    get_event()
    other_user_device.request("DELETE", "/auth/session")

    assert get_other_user_event() == ("disconnect", "server disconnect")


def test_a_stale_push_does_not_notify(device, monkeypatch):
    device.push(build_playlist())
    notified_user_ids = []
    monkeypatch.setattr("reelcove.sync.routes.notify_sync_changed", notified_user_ids.append)

    device.push(build_playlist())

    assert notified_user_ids == []


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_revocation_disconnects_the_socket(device, connect_socket, path):
    get_event = connect_socket({"token": device.token})

    device.request("DELETE", path)

    assert get_event() == ("disconnect", "server disconnect")


def test_sign_out_keeps_the_sockets_of_other_devices(device, sign_in, connect_socket):
    get_event = connect_socket({"token": device.token})

    sign_in(device.email).request("DELETE", "/auth/session")
    device.push(build_playlist())

    assert get_event() == ("sync.changed",)


@pytest.mark.parametrize(
    "options", [{"origin": "http://localhost:8081"}, {"suppress_origin": True}]
)
def test_accepts_a_browser_origin_and_a_native_client(device, connect_socket, options):
    get_event = connect_socket({"token": device.token}, **options)

    device.push(build_playlist())

    assert get_event() == ("sync.changed",)


@pytest.mark.parametrize("auth", [None, {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}])
def test_refuses_a_handshake_without_a_valid_token(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket(auth)


def test_refuses_a_revoked_token(device, connect_socket):
    device.request("DELETE", "/auth/session")

    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket({"token": device.token})
