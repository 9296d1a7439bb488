"""Background jobs."""

from celery import shared_task

from reelcove.auth import codes, sessions
from reelcove.auth.mailer import TemporaryMailError, send_code_message
from reelcove.sync import tombstones


@shared_task(autoretry_for=(TemporaryMailError,), retry_backoff=2, max_retries=7)
def send_sign_in_email(email: str, code: str, language: str) -> None:
    send_code_message(email, code, language)


@shared_task
def purge_expired_codes() -> None:
    codes.delete_expired_codes()


@shared_task
def purge_expired_sessions() -> None:
    sessions.delete_expired_sessions()


@shared_task
def purge_expired_tombstones() -> None:
    tombstones.delete_expired_tombstones()
