def test_an_unknown_path_has_the_error_format(client):
    response = client.get("/missing")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_an_unknown_method_lists_the_allowed_ones(client):
    response = client.get("/account")

    assert (response.json["code"], set(response.allow)) == (
        "method_not_allowed",
        {"DELETE", "OPTIONS"},
    )


def test_a_sign_in_body_is_limited_to_4_kb(client):
    assert client.post("/auth/request", json={"email": "a" * 4096}).status_code == 413


def test_an_unexpected_error_reveals_no_detail(device, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("reelcove.sync.routes.pull_records", raise_error)

    response = device.pull()

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text
