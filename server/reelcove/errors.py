"""The one error format: `{code, message}`, plus `errors` for field validation."""

import math
import time
from collections.abc import Iterator
from typing import Any

import kombu.exceptions
import redis
import sqlalchemy.exc
from flask import Flask, Response, current_app, jsonify
from marshmallow import fields
from werkzeug.exceptions import HTTPException

from reelcove.extensions import limiter
from reelcove.fields import CamelCaseSchema, Choice

STATUS_BY_ERROR_CODE = {
    "bad_request": 400,
    "invalid_code": 400,
    "unauthorized": 401,
    "not_found": 404,
    "method_not_allowed": 405,
    "backup_replaced": 409,
    "payload_too_large": 413,
    "quota_exceeded": 413,
    "unsupported_media_type": 415,
    "validation_failed": 422,
    "rate_limited": 429,
    "internal_error": 500,
    "service_unavailable": 503,
}
ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    500: "internal_error",
}
DEPENDENCY_BY_OUTAGE_ERROR = {
    sqlalchemy.exc.OperationalError: "PostgreSQL",
    sqlalchemy.exc.TimeoutError: "PostgreSQL",
    redis.RedisError: "Redis",
    kombu.exceptions.OperationalError: "Redis",
}


class ErrorSchema(CamelCaseSchema):
    code = Choice(*STATUS_BY_ERROR_CODE)
    message = fields.String(required=True)
    errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        metadata={"description": "Messages by field path, such as `records.3.data.name`."},
    )


class ApiError(Exception):
    def __init__(self, code: str, message: str, errors: dict[str, list[str]] | None = None):
        super().__init__(message)
        self.code = code
        self.errors = errors


def flatten_field_errors(
    messages: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[str, list[str]]]:
    """Turn marshmallow's nested messages into pairs of a dotted field path and its messages."""
    if isinstance(messages, dict):
        for key, nested in messages.items():
            yield from flatten_field_errors(nested, path if key == "_schema" else (*path, str(key)))
    else:
        # The name of an unknown field can hold an unpaired surrogate, which UTF-8 cannot encode.
        yield ".".join(path).encode(errors="replace").decode(), messages


def create_error_response(error: ApiError) -> Response:
    field_errors = {"errors": error.errors} if error.errors else {}
    response = jsonify(code=error.code, message=str(error), **field_errors)
    response.status_code = STATUS_BY_ERROR_CODE[error.code]
    return response


def handle_http_exception(error: HTTPException) -> Response:
    code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.code or 500, "bad_request")
    response = create_error_response(ApiError(code, error.description or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def handle_rate_limit(error: HTTPException) -> Response:
    response = create_error_response(
        ApiError("rate_limited", f"Rate limit exceeded: limit={error.description}")
    )
    reset_at = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    response.headers["Retry-After"] = max(1, math.ceil(reset_at - time.time()))
    return response


def handle_outage(error: Exception) -> Response:
    dependency = next(
        name for kind, name in DEPENDENCY_BY_OUTAGE_ERROR.items() if isinstance(error, kind)
    )
    current_app.logger.error("%s is unavailable: error=%s", dependency, type(error).__name__)
    return create_error_response(ApiError("service_unavailable", f"{dependency} is unavailable"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(429, handle_rate_limit)
    for error_class in DEPENDENCY_BY_OUTAGE_ERROR:
        app.register_error_handler(error_class, handle_outage)
