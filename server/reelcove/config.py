"""Reads the environment into Flask configuration."""

from collections.abc import Mapping
from typing import Any

from limits import parse_many
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from sqlalchemy import make_url

MAX_BODY_BYTES = 2 * 1024 * 1024
MIN_SECRET_LENGTH = 32
DATABASE_TIMEOUT_SECONDS = 5
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}


class ConfigurationError(Exception):
    """An environment variable is missing or invalid. The message never holds its value."""


def validate_rate_limit(value: str) -> None:
    try:
        parse_many(value)
    except ValueError as error:
        raise ValidationError("Must be a rate such as 60/hour.") from error


class EnvironmentSchema(Schema):
    DATABASE_URL = fields.String(
        required=True,
        validate=validate.Regexp(
            r"postgres(ql)?(\+psycopg)?://", error="Must start with postgresql://."
        ),
    )
    REDIS_URL = fields.String(
        required=True,
        validate=validate.Regexp(r"rediss?://", error="Must start with redis:// or rediss://."),
    )
    REDIS_KEY_PREFIX = fields.String(load_default="reelcove")
    JWT_SECRET_KEY = fields.String(required=True, validate=validate.Length(min=MIN_SECRET_LENGTH))
    MAIL_SERVER = fields.String(required=True)
    MAIL_PORT = fields.Integer(load_default=587, validate=validate.Range(1, 65535))
    MAIL_USE_TLS = fields.Boolean(load_default=True)
    MAIL_USE_SSL = fields.Boolean(load_default=False)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)
    MAIL_DEFAULT_SENDER = fields.String(required=True)
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=0, validate=validate.Range(min=0))
    CODE_REQUEST_IP_LIMIT = fields.String(load_default="60/hour", validate=validate_rate_limit)
    CODE_VERIFY_IP_LIMIT = fields.String(load_default="300/hour", validate=validate_rate_limit)
    MAX_RECORDS_PER_USER = fields.Integer(load_default=500_000, validate=validate.Range(min=1))


def read_settings(environment: Mapping[str, str]) -> dict[str, Any]:
    """Validate the variables. Values are trimmed, and a blank one counts as unset."""
    variables = {name: value.strip() for name, value in environment.items() if value.strip()}
    try:
        settings: dict[str, Any] = EnvironmentSchema().load(variables, unknown=EXCLUDE)
    except ValidationError as error:
        problems = [f"{name}: {' '.join(texts)}" for name, texts in error.messages_dict.items()]
        raise ConfigurationError("Invalid environment. " + " ".join(problems)) from None
    return settings


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    settings = read_settings(environment)
    return {
        **settings,
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings["DATABASE_URL"]).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {
                "connect_timeout": DATABASE_TIMEOUT_SECONDS,
                # In another zone, years 1 and 9999 overflow and a day is not always 24 hours.
                "options": "-c timezone=UTC",
            },
            # Parameters hold addresses and record content, which must stay out of logs.
            "hide_parameters": True,
            "max_overflow": 0,
            "pool_pre_ping": True,
            "pool_size": 10,
        },
        # The session row decides when a token stops working.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        "JWT_ENCODE_NBF": False,
        # Tolerates an `iat` claim from an instance whose clock runs ahead.
        "JWT_DECODE_LEEWAY": 300,
        "RATELIMIT_STORAGE_URI": settings["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": {"key_prefix": settings["REDIS_KEY_PREFIX"], **REDIS_TIMEOUTS},
        "RATELIMIT_STRATEGY": "moving-window",
    }
