"""One-time sign-in codes. Neither a code nor its address is stored in the clear."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert

from reelcove.extensions import db
from reelcove.models import SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def compute_digest(message: str) -> str:
    secret: str = current_app.config["JWT_SECRET_KEY"]
    return hmac.new(secret.encode(), message.encode(), "sha256").hexdigest()


def compute_email_digest(email: str) -> str:
    return compute_digest(f"email:{email}")


def compute_code_digest(email: str, code: str) -> str:
    return compute_digest(f"code:{email}:{code}")


def issue_code(email: str) -> str:
    """Create a code that replaces any earlier one for `email`. The caller commits."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    values = {
        "code_digest": compute_code_digest(email, code),
        "attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_digest=compute_email_digest(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_digest], set_=values)
    )
    return code


def redeem_code(email: str, code: str) -> bool:
    """Count one attempt, and delete the code if it matches. The caller commits either way.

    The UPDATE holds the row's lock until that commit, which serializes concurrent attempts.
    """
    is_for_email = SignInCode.email_digest == compute_email_digest(email)
    expected_digest = db.session.scalar(
        update(SignInCode)
        .where(
            is_for_email,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.expires_at > func.now(),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_digest)
    )
    if not hmac.compare_digest(expected_digest or "", compute_code_digest(email, code)):
        return False
    db.session.execute(delete(SignInCode).where(is_for_email))
    return True


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= func.now()))
    db.session.commit()
