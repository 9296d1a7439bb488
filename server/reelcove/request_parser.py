"""Reads and validates request input, with errors that name the cause."""

import json
from typing import Any, NoReturn

from flask import Request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from reelcove.errors import ApiError, flatten_field_errors

MAX_FIELDS_PER_OBJECT = 32


def check_field_count(json_object: dict[str, Any]) -> dict[str, Any]:
    """Refuse an object far wider than any schema, before each field gets its own error."""
    if len(json_object) > MAX_FIELDS_PER_OBJECT:
        raise ValueError(f"an object has {len(json_object)} fields, max={MAX_FIELDS_PER_OBJECT}")
    return json_object


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        if not req.is_json:
            raise ApiError("unsupported_media_type", "Content-Type must be application/json")
        body = req.get_data()
        # Werkzeug cuts a chunked body off at the limit instead of refusing it.
        if req.content_length is None and len(body) == req.max_content_length:
            raise RequestEntityTooLarge
        try:
            return json.loads(body, object_hook=check_field_count)
        except RecursionError as error:
            raise ApiError("bad_request", "Invalid JSON body: nested too deeply") from error
        except ValueError as error:
            raise ApiError("bad_request", f"Invalid JSON body: {error}") from error

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under the location, `json` or `query`.
        (messages,) = error.messages_dict.values()
        raise ApiError(
            "validation_failed", "Request validation failed", dict(flatten_field_errors(messages))
        )
