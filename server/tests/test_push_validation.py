import json

import pytest

from tests.support.builders import (
    DATA_BY_TYPE,
    VIDEO,
    build_playlist,
    build_playlists,
    build_record,
    build_tombstone,
)


def build_entry(**video):
    return build_record("libraryEntry", video={**VIDEO, **video})


def get_error_paths(response):
    assert (response.status_code, response.json["code"]) == (422, "validation_failed")
    return list(response.json["errors"])


@pytest.mark.parametrize("record_type", DATA_BY_TYPE)
@pytest.mark.parametrize("field", ["password", "accessToken"])
def test_rejects_a_credential_field(device, record_type, field):
    response = device.push(build_record(record_type, **{field: "hunter2"}))

    assert get_error_paths(response) == [f"records.0.data.{field}"]
    assert "hunter2" not in response.text


@pytest.mark.parametrize(
    ("record", "expected_path"),
    [
        ({**build_playlist(), "token": "x"}, ".token"),
        (build_entry(token="x"), ".data.video.token"),
        (build_entry(positionMs=1), ".data.video.positionMs"),
        (build_entry(file_key="x"), ".data.video.file_key"),
        ({**build_tombstone(), "data": {"password": "x"}}, ".data"),
        ({**build_playlist(), "data": None}, ".data"),
        ({**build_playlist(), "data": []}, ".data"),
        ({**build_playlist(), "type": "download"}, ".type"),
        ({**build_playlist(), "type": []}, ".type"),
        ({**build_playlist(), "deleted": 0}, ".deleted"),
        ({**build_playlist(), "\ud800": 0}, ".?"),
        (None, ""),
        (build_playlist("i" * 65), ".id"),
        (build_playlist("a\x00"), ".id"),
        (build_playlist(name=""), ".data.name"),
        (build_playlist(name="n" * 81), ".data.name"),
        (build_playlist(name="a\x00b"), ".data.name"),
        (build_playlist(name="\ud83d"), ".data.name"),
        (build_playlist(updated_at="2025-01-01T10:00:00"), ".updatedAt"),
        (build_playlist(updated_at="2025-02-30T10:00:00Z"), ".updatedAt"),
        (build_playlist(updated_at=1735725600), ".updatedAt"),
        (build_record("preferences", "other"), ".id"),
        (build_record("preferences", resume="true"), ".data.resume"),
        (build_record("sourceAccount", provider="ftp"), ".data.provider"),
        (build_record("playlistItem", order="a" * 1025), ".data.order"),
        (build_entry(fileKey="k" * 4097), ".data.video.fileKey"),
        (build_entry(name="n" * 1025), ".data.video.name"),
        *[
            (build_entry(sizeBytes=value), ".data.video.sizeBytes")
            for value in (float("nan"), float("inf"), -1, 2**53, 10**400, "12", True)
        ],
    ],
)
def test_names_the_invalid_field(device, record, expected_path):
    body = json.dumps({"records": [record]})

    response = device.request("POST", "/sync/push", data=body, content_type="application/json")

    assert get_error_paths(response) == [f"records.0{expected_path}"]


@pytest.mark.parametrize(
    "record",
    [
        build_playlist("i" * 64, name="🎬" * 80),
        build_entry(fileKey="k" * 4096, name="n" * 1024),
        build_entry(sizeBytes=2**53 - 1, durationMs=1500.5),
        build_entry(sizeBytes=None, durationMs=None, modifiedAt=None),
    ],
)
def test_accepts_values_at_their_limits(device, record):
    device.push(record)

    assert device.pull_records() == [record]


def test_stores_nothing_when_one_record_is_invalid(device):
    response = device.push(build_playlist("valid"), build_playlist("invalid", name=""))

    assert get_error_paths(response) == ["records.1.data.name"]
    assert device.pull_records() == []


def test_rejects_a_duplicate_id(device):
    assert get_error_paths(device.push(build_playlist(), build_tombstone())) == ["records.1.id"]


def test_rejects_more_than_1000_records(device):
    assert get_error_paths(device.push(*build_playlists(1001))) == ["records"]


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        pytest.param(b"", 400, "bad_request", id="empty"),
        pytest.param(b'{"records": [', 400, "bad_request", id="truncated"),
        pytest.param(b'{"records": "\xff"}', 400, "bad_request", id="invalid UTF-8"),
        pytest.param(b"[" * 100_000 + b"]" * 100_000, 400, "bad_request", id="deep nesting"),
        pytest.param(b"9" * 100_000, 400, "bad_request", id="huge integer"),
        pytest.param(json.dumps(dict.fromkeys(range(33))), 400, "bad_request", id="wide object"),
        pytest.param(b"null", 422, "validation_failed", id="null"),
        pytest.param(b"[]", 422, "validation_failed", id="array"),
        pytest.param(b" " * (2 * 1024 * 1024 + 1), 413, "payload_too_large", id="oversized"),
    ],
)
def test_rejects_an_unusable_body(device, body, expected_status, expected_code):
    response = device.request("POST", "/sync/push", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)


def test_says_where_the_json_is_malformed(device):
    response = device.request("POST", "/sync/push", data='{"a":', content_type="application/json")

    assert (
        response.json["message"] == "Invalid JSON body: Expecting value: line 1 column 6 (char 5)"
    )


def test_rejects_an_oversized_chunked_body(device):
    response = device.request(
        "POST",
        "/sync/push",
        data=b'{"records": []}' + b" " * (2 * 1024 * 1024),
        content_type="application/json",
        environ_overrides={"HTTP_TRANSFER_ENCODING": "chunked", "wsgi.input_terminated": True},
    )

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_accepts_a_byte_order_mark(device):
    body = '\ufeff{"records": []}\r\n'.encode()

    response = device.request("POST", "/sync/push", data=body, content_type="application/json")

    assert response.status_code == 200


def test_rejects_another_content_type(device):
    response = device.request("POST", "/sync/push", data={"records": "[]"})

    assert (response.status_code, response.json["code"]) == (415, "unsupported_media_type")
