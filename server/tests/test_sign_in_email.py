import re

import pytest

from reelcove.auth.mailer import (
    TEXTS_BY_LANGUAGE,
    PermanentMailError,
    TemporaryMailError,
    send_code_message,
)
from reelcove.fields import LANGUAGES


@pytest.fixture
def request_message(client, inbox, email):
    def request_message(**fields):
        client.post("/auth/request", json={"email": email, **fields})
        return inbox.take_message(email)

    return request_message


@pytest.mark.parametrize(
    ("fields", "expected_subject"),
    [
        ({}, "Your Reelcove sign-in code"),
        ({"language": "tr"}, "Reelcove giriş kodunuz"),
        ({"language": "ja"}, "Reelcove のログインコード"),
        ({"language": "ar"}, "رمز تسجيل الدخول إلى Reelcove"),
    ],
)
def test_writes_in_the_requested_language(request_message, fields, expected_subject):
    assert request_message(**fields)["Subject"] == expected_subject


@pytest.mark.parametrize("language", LANGUAGES)
def test_translates_every_text(language):
    assert TEXTS_BY_LANGUAGE[language].keys() == TEXTS_BY_LANGUAGE["en"].keys()


@pytest.mark.parametrize("language", LANGUAGES)
def test_shows_one_ascii_code_in_both_parts(request_message, language):
    message = request_message(language=language)

    (code,) = re.findall(r"[0-9]{6}", message.get_body("plain").get_content())
    assert f">{code}<" in message.get_body("html").get_content()


@pytest.mark.parametrize(("language", "direction"), [("ar", "rtl"), ("hi", "ltr")])
def test_sets_the_text_direction(request_message, language, direction):
    html = request_message(language=language).get_body("html").get_content()

    assert f'<html lang="{language}" dir="{direction}">' in html


def test_loads_nothing_remote(request_message):
    html = request_message().get_body("html").get_content()

    assert re.findall(r"https?:|src=|href=|url\(", html) == []


def test_retries_after_a_temporary_refusal(request_message, inbox, email):
    inbox.refusals_by_recipient[email] = ["451 Try again later"]

    assert request_message()["To"] == email


def test_reports_a_permanent_refusal_without_the_address(app, inbox, email):
    inbox.refusals_by_recipient[email] = [f"550 No such user {email}"]

    with app.app_context(), pytest.raises(PermanentMailError) as raised:
        send_code_message(email, "123456", "en")

    assert str(raised.value) == "SMTP delivery failed: error=SMTPRecipientsRefused, status=550"


def test_never_falls_back_to_cleartext_when_tls_is_required(app, email, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)

    with app.app_context(), pytest.raises(TemporaryMailError, match="SMTPNotSupportedError"):
        send_code_message(email, "123456", "en")
