import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from reelcove.auth.codes import compute_email_digest
from reelcove.tasks import purge_expired_codes
from tests.support.builders import create_email


@pytest.fixture
def verify_code(client):
    return lambda email, code: client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
def email_digest(app, email):
    with app.app_context():
        return compute_email_digest(email)


@pytest.fixture
def age_code(database, email_digest):
    return lambda age: database.execute(
        "UPDATE sign_in_codes SET expires_at = expires_at - %s WHERE email_digest = %s",
        [age, email_digest],
    )


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_returns_the_local_part_as_display_name(request_code, verify_code):
    response = verify_code("ada@example.test", request_code("ada@example.test"))

    assert (response.status_code, response.json["displayName"]) == (200, "ada")


def test_signs_two_devices_into_one_user(sign_in, email):
    assert sign_in(email).user_id == sign_in(email).user_id


def test_answers_alike_for_a_known_and_a_new_address(client, device):
    known = client.post("/auth/request", json={"email": device.email})
    new = client.post("/auth/request", json={"email": create_email()})

    assert (known.status_code, known.data) == (new.status_code, new.data) == (202, b"")


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("  Grace@Example.TEST\r\n", "grace@example.test"),
        ("\ufeff\u200fpasted@example.test", "pasted@example.test"),
        ("ｗｉｄｅ＠ｅｘａｍｐｌｅ．ｔｅｓｔ", "wide@example.test"),
        ("o'hara+tv@bücher.test", "o'hara+tv@xn--bcher-kva.test"),
    ],
)
def test_normalizes_the_address(client, inbox, verify_code, typed, expected):
    client.post("/auth/request", json={"email": typed})

    assert verify_code(expected, inbox.take_code(expected)).status_code == 200


@pytest.mark.parametrize(
    "invalid_email",
    [
        "",
        "ada",
        "ada@example",
        "ada@example..test",
        "ada lovelace@example.test",
        "ada@example.test\r\nBcc: eve@example.test",
        "ada@example.test, eve@example.test",
        "=?utf-8?q?eve?=@example.test",
        "a\x00@example.test",
        "a@\ud800.test",
        "a" * 250 + "@example.test",
        None,
        7,
    ],
)
def test_rejects_an_invalid_address(client, invalid_email):
    body = json.dumps({"email": invalid_email})

    response = client.post("/auth/request", data=body, content_type="application/json")

    assert (response.status_code, list(response.json["errors"])) == (422, ["email"])


@pytest.mark.parametrize(
    "digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "०१२३४५६७८९", "０１２３４５６７８９"]
)
def test_accepts_a_spaced_code_in_any_script(request_code, verify_code, email, digits):
    code = request_code(email).translate(str.maketrans("0123456789", digits))

    assert verify_code(email, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "", 123456])
def test_rejects_a_malformed_code(verify_code, email, code):
    response = verify_code(email, code)

    assert (response.status_code, list(response.json["errors"])) == (422, ["code"])


def test_rejects_a_wrong_code(request_code, verify_code, email):
    response = verify_code(email, get_wrong_code(request_code(email)))

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_rejects_the_code_of_another_address(request_code, verify_code, email):
    assert verify_code(create_email(), request_code(email)).status_code == 400


def test_rejects_a_replaced_code(request_code, verify_code, email, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(random_values))
    request_code(email)
    request_code(email)

    assert [verify_code(email, code).status_code for code in ("111111", "222222")] == [400, 200]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_expires_a_code_after_10_minutes(
    request_code, verify_code, age_code, email, age_minutes, expected_status
):
    code = request_code(email)
    age_code(timedelta(minutes=age_minutes))

    assert verify_code(email, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_allows_5_attempts(request_code, verify_code, email, wrong_attempt_count, expected_status):
    code = request_code(email)
    for _ in range(wrong_attempt_count):
        verify_code(email, get_wrong_code(code))

    assert verify_code(email, code).status_code == expected_status


def test_20_concurrent_wrong_codes_use_exactly_5_attempts(
    request_code, verify_code, database, email, email_digest
):
    wrong_code = get_wrong_code(request_code(email))

    with ThreadPoolExecutor(20) as pool:
        responses = list(pool.map(verify_code, [email] * 20, [wrong_code] * 20))

    assert [response.status_code for response in responses] == [400] * 20
    assert database.execute(
        "SELECT attempt_count FROM sign_in_codes WHERE email_digest = %s", [email_digest]
    ).fetchall() == [(5,)]


def test_a_code_works_once_under_concurrent_use(request_code, verify_code, email):
    code = request_code(email)

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(verify_code, [email] * 4, [code] * 4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_stores_neither_the_code_nor_its_address(request_code, database, email, email_digest):
    code = request_code(email)

    row = database.execute(
        "SELECT * FROM sign_in_codes WHERE email_digest = %s", [email_digest]
    ).fetchone()

    assert {code, email}.isdisjoint(map(str, row))


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(9, 1), (10, 0)])
def test_purges_expired_codes(
    request_code, age_code, database, email, email_digest, age_minutes, expected_row_count
):
    request_code(email)
    age_code(timedelta(minutes=age_minutes))

    purge_expired_codes.delay()

    rows = database.execute("SELECT FROM sign_in_codes WHERE email_digest = %s", [email_digest])
    assert rows.rowcount == expected_row_count
