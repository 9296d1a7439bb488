"""The /auth routes."""

from flask import Response, current_app, request

from reelcove.api import Blueprint
from reelcove.auth.codes import CODE_LIFETIME, compute_email_digest, issue_code, redeem_code
from reelcove.auth.schemas import CodeRequestSchema, VerifyRequestSchema, VerifyResponseSchema
from reelcove.auth.sessions import create_session, delete_sessions
from reelcove.auth.tokens import create_token, get_current_session
from reelcove.errors import ApiError
from reelcove.extensions import db, limiter
from reelcove.live_updates import disconnect_sockets
from reelcove.models import DeviceSession
from reelcove.tasks import send_sign_in_email
from reelcove.users import get_or_create_user

CODE_REQUEST_ADDRESS_LIMIT = "5/hour;10/day"
MAX_SIGN_IN_BODY_BYTES = 4096

blueprint = Blueprint("auth", __name__, url_prefix="/auth", description="Sign-in by emailed code")


@blueprint.before_request
def limit_body_size() -> None:
    request.max_content_length = MAX_SIGN_IN_BODY_BYTES


@blueprint.post("/request")
@limiter.limit(lambda: current_app.config["CODE_REQUEST_IP_LIMIT"])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(202)
@blueprint.document_errors("validation_failed", "rate_limited", "service_unavailable")
def request_code(email: str, language: str = "en") -> Response:
    """Email a sign-in code. The response is the same for a new and a known address."""
    with limiter.limit(CODE_REQUEST_ADDRESS_LIMIT, key_func=lambda: compute_email_digest(email)):
        code = issue_code(email)
    db.session.commit()
    send_sign_in_email.apply_async(  # type: ignore[call-arg]  # The stubs omit `argsrepr`.
        (email, code, language), argsrepr="(redacted)", expires=CODE_LIFETIME.total_seconds()
    )
    return Response(status=202)


@blueprint.post("/verify")
@limiter.limit(lambda: current_app.config["CODE_VERIFY_IP_LIMIT"])
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, VerifyResponseSchema)
@blueprint.document_errors(
    "invalid_code", "validation_failed", "rate_limited", "service_unavailable"
)
def verify_code(email: str, code: str) -> dict[str, object]:
    """Exchange a code for a session token. The first sign-in creates the account."""
    if not redeem_code(email, code):
        db.session.commit()  # Keeps the counted attempt.
        raise ApiError("invalid_code", "The code is wrong, expired, used or out of attempts")
    user = get_or_create_user(email)
    session = create_session(user.id)
    db.session.commit()
    return {"token": create_token(session), "user_id": user.id, "display_name": user.display_name}


@blueprint.delete("/session")
@blueprint.require_session
@blueprint.response(204)
def delete_session() -> None:
    """Revoke the token."""
    socket_ids = delete_sessions(DeviceSession.id == get_current_session().id)
    db.session.commit()
    disconnect_sockets(socket_ids)
