import pytest

from tests.support.builders import build_playlist, create_email
from tests.support.http import create_requester
from tests.support.processes import find_free_port, run_instance, run_redis


@pytest.fixture(scope="module")
def redis_port():
    return find_free_port()


@pytest.fixture(scope="module")
def url(app, environment, redis_port, tmp_path_factory):
    """An instance that has used its Redis, which is now stopped."""
    directory = tmp_path_factory.mktemp("outage")
    variables = {**environment, "REDIS_URL": f"redis://127.0.0.1:{redis_port}"}
    with run_instance(variables, directory / "instance.log") as url:
        with run_redis(redis_port, directory / "redis.log"):
            create_requester(url)("POST", "/auth/request", json={"email": create_email()})
        yield url


def test_push_and_pull_work(url, device):
    send_request = create_requester(url, device.token)

    push = send_request("POST", "/sync/push", json={"records": [build_playlist()]})

    assert push.status_code == 200
    assert send_request("GET", "/sync/pull").json()["records"] == [build_playlist()]


def test_sign_out_works(url, device):
    assert create_requester(url, device.token)("DELETE", "/auth/session").status_code == 204


def test_the_instance_stays_healthy(url):
    assert create_requester(url)("GET", "/health").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("path", "fields"), [("/auth/request", {}), ("/auth/verify", {"code": "123456"})]
)
def test_sign_in_answers_503(url, email, path, fields):
    response = create_requester(url)("POST", path, json={"email": email, **fields})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_sign_in_recovers_with_redis(url, redis_port, email, tmp_path):
    with run_redis(redis_port, tmp_path / "redis.log"):
        response = create_requester(url)("POST", "/auth/request", json={"email": email})

    assert response.status_code == 202
