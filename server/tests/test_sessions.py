from datetime import timedelta

import jwt
import pytest

from reelcove.tasks import purge_expired_sessions

PROTECTED_ROUTES = [
    ("DELETE", "/auth/session"),
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("GET", "/sync/backup"),
    ("DELETE", "/sync/backup"),
    ("DELETE", "/account"),
]


@pytest.fixture
def age_session(database, device):
    return lambda days: database.execute(
        "UPDATE device_sessions SET last_used_at = last_used_at - %s WHERE user_id = %s",
        [timedelta(days=days), device.user_id],
    )


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_requires_a_token(client, method, path):
    response = client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer a b", "Basic YTpi", ",", "é"])
def test_rejects_a_malformed_authorization_header(client, header):
    assert client.get("/sync/pull", headers={"Authorization": header}).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_rejects_a_token_without_the_server_signature(device, key, algorithm):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    device.token = jwt.encode(claims, key, algorithm)

    assert device.pull().status_code == 401


def test_sign_out_revokes_only_that_token(device, sign_in):
    second_device = sign_in(device.email)

    assert device.request("DELETE", "/auth/session").status_code == 204
    assert [device.pull().status_code, second_device.pull().status_code] == [401, 200]


@pytest.mark.parametrize(("idle_days", "expected_status"), [(179, 200), (181, 401)])
def test_ends_a_session_after_180_idle_days(device, age_session, idle_days, expected_status):
    age_session(idle_days)

    assert device.pull().status_code == expected_status


def test_use_extends_a_session(device, age_session):
    age_session(179)
    device.pull()
    age_session(179)

    assert device.pull().status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_row_count"), [(179, 1), (181, 0)])
def test_purges_expired_sessions(device, age_session, database, idle_days, expected_row_count):
    age_session(idle_days)

    purge_expired_sessions.delay()

    rows = database.execute("SELECT FROM device_sessions WHERE user_id = %s", [device.user_id])
    assert rows.rowcount == expected_row_count
