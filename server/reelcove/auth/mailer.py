"""Composes and sends the sign-in email."""

import smtplib
import ssl
import tomllib
from importlib.resources import files

from flask import current_app, render_template
from flask_mail import Connection, Message

from reelcove.auth.codes import CODE_LIFETIME

SMTP_TIMEOUT_SECONDS = 20
TEXTS_BY_LANGUAGE: dict[str, dict[str, str]] = tomllib.loads(
    files("reelcove").joinpath("locales/sign_in_email.toml").read_text(encoding="utf-8")
)


class TemporaryMailError(Exception):
    """Delivery failed and may succeed later."""


class PermanentMailError(Exception):
    """The SMTP server refused the message with a 5xx status."""


class VerifiedConnection(Connection):
    """Adds the certificate verification and the timeout that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = self.mail
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.use_ssl:
            host = smtplib.SMTP_SSL(
                settings.server, settings.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(settings.server, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
            if settings.use_tls:
                host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host


def compose_code_message(email: str, code: str, language: str) -> Message:
    minutes = int(CODE_LIFETIME.total_seconds() // 60)
    texts = {key: text.format(minutes=minutes) for key, text in TEXTS_BY_LANGUAGE[language].items()}
    return Message(
        subject=texts["subject"],
        recipients=[email],
        body=render_template("sign_in_email.txt", code=code, **texts),
        html=render_template("sign_in_email.html", code=code, language=language, **texts),
        extra_headers={"Auto-Submitted": "auto-generated", "Content-Language": language},
    )


def get_smtp_status(error: OSError) -> int | None:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return next(status for status, _ in error.recipients.values())
    return error.smtp_code if isinstance(error, smtplib.SMTPResponseException) else None


def send_code_message(email: str, code: str, language: str) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(compose_code_message(email, code, language))
    except OSError as error:
        status = get_smtp_status(error)
        error_class = PermanentMailError if status and status >= 500 else TemporaryMailError
        # An SMTP reply quotes the address, so the original error must not reach the log.
        raise error_class(
            f"SMTP delivery failed: error={type(error).__name__}, status={status}"
        ) from None
