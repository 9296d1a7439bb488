"""gunicorn and the Celery worker, run as in production."""

from tests.support.builders import build_playlist, create_email
from tests.support.http import create_requester
from tests.support.polling import wait_until
from tests.support.processes import find_free_port, run_instance, run_worker


def test_signs_in_and_syncs_through_the_worker_without_logging_user_data(
    app, environment, inbox, email, tmp_path
):
    with (
        run_worker(environment, tmp_path / "worker.log"),
        run_instance(environment, tmp_path / "instance.log") as url,
    ):
        inbox.refusals_by_recipient[email] = [f"451 Greylisted {email}"]
        create_requester(url)("POST", "/auth/request", json={"email": email})
        code = inbox.take_code(email)
        session = create_requester(url)("POST", "/auth/verify", json={"email": email, "code": code})
        token = session.json()["token"]
        body = {"records": [build_playlist(name="Honeymoon")]}
        push = create_requester(url, token)("POST", "/sync/push", json=body)
        wait_until(lambda: "succeeded" in (tmp_path / "worker.log").read_text())

    logs = "".join(path.read_text() for path in tmp_path.glob("*.log"))
    assert push.status_code == 200
    assert [text for text in (email, f"'{code}'", token, "Honeymoon") if text in logs] == []


def test_trusts_only_the_address_that_the_proxy_appended(app, environment, tmp_path):
    variables = {**environment, "TRUSTED_PROXY_COUNT": "1", "CODE_VERIFY_IP_LIMIT": "1/hour"}
    body = {"email": create_email(), "code": "123456"}

    with run_instance(variables, tmp_path / "instance.log") as url:
        statuses = [
            create_requester(url)(
                "POST", "/auth/verify", {"X-Forwarded-For": forwarded_for}, json=body
            ).status_code
            for forwarded_for in ("127.3.0.1", "127.3.0.2", "127.3.0.3, 127.3.0.1")
        ]

    assert statuses == [400, 400, 429]


def test_a_postgresql_outage_answers_503_and_signs_nobody_out(environment, device, tmp_path):
    variables = {**environment, "DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/none"}

    with run_instance(variables, tmp_path / "instance.log") as url:
        send_request = create_requester(url, device.token)
        statuses = [send_request("GET", path).status_code for path in ("/health", "/sync/pull")]

    assert statuses == [503, 503]
