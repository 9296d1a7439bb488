"""Bearer tokens: JWTs whose subject is a session id."""

from typing import Any
from uuid import UUID

from flask import Response
from flask_jwt_extended import JWTManager, create_access_token, decode_token, get_current_user
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from reelcove.auth.sessions import resume_session
from reelcove.errors import ApiError, create_error_response
from reelcove.models import DeviceSession

jwt = JWTManager()


def create_token(session: DeviceSession) -> str:
    token: str = create_access_token(identity=str(session.id))
    return token


def get_current_session() -> DeviceSession:
    session: DeviceSession = get_current_user()
    return session


def authenticate_token(token: str) -> DeviceSession | None:
    """Resolve a token that arrived outside an Authorization header."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        return None
    return resume_session(UUID(claims["sub"]))


@jwt.user_lookup_loader
def load_session(header: dict[str, Any], claims: dict[str, Any]) -> DeviceSession | None:
    return resume_session(UUID(claims["sub"]))


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.user_lookup_error_loader
def reject_token(*details: Any) -> Response:
    response = create_error_response(
        ApiError("unauthorized", "The bearer token is missing, invalid, revoked or expired")
    )
    response.headers["WWW-Authenticate"] = "Bearer"
    return response
