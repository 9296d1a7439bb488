import pytest

from reelcove.client_address import get_client_network
from tests.support.builders import create_email


def post_code_request(client, email, **options):
    return client.post("/auth/request", json={"email": email}, **options)


def test_allows_5_codes_an_hour_per_address_from_any_client(create_client, email):
    responses = [post_code_request(create_client(), email) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_says_when_to_retry(client, email):
    *_, response = (post_code_request(client, email) for _ in range(6))

    assert response.json["code"] == "rate_limited"
    assert 3500 < int(response.headers["Retry-After"]) <= 3601


def test_counts_spellings_of_an_address_together(client, email):
    for _ in range(5):
        post_code_request(client, email)

    assert post_code_request(client, f" {email.upper()}").status_code == 429


def test_keeps_the_last_code_valid_after_a_refused_request(client, request_code, email):
    *_, code = (request_code(email) for _ in range(5))
    post_code_request(client, email)

    assert client.post("/auth/verify", json={"email": email, "code": code}).status_code == 200


def test_allows_60_codes_an_hour_per_client_whatever_it_forwards(client):
    responses = [
        post_code_request(client, create_email(), headers={"X-Forwarded-For": f"127.2.0.{index}"})
        for index in range(61)
    ]

    assert [response.status_code for response in responses] == [202] * 60 + [429]


def test_limits_verification_per_client(app, client, email, monkeypatch):
    monkeypatch.setitem(app.config, "CODE_VERIFY_IP_LIMIT", "2/hour")
    body = {"email": email, "code": "123456"}

    responses = [client.post("/auth/verify", json=body) for _ in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_identifies_a_client_by_its_network(app, address, expected):
    with app.test_request_context(environ_base={"REMOTE_ADDR": address}):
        assert get_client_network() == expected
