"""flask-smorest, adapted to the error format and the bearer token."""

from collections.abc import Callable
from itertools import groupby
from typing import Any, NoReturn, TypeVar, cast

import flask_smorest
from flask import Flask, Request
from flask_jwt_extended import jwt_required
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from reelcove.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorSchema, flatten_field_errors

View = TypeVar("View", bound=Callable[..., Any])


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return req.get_json()
        except RecursionError as error:
            raise ApiError("bad_request", "The JSON body is nested too deeply") from error

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under the location, `json` or `query`.
        (messages,) = error.messages_dict.values()
        raise ApiError(
            "validation_failed", "Request validation failed", dict(flatten_field_errors(messages))
        )


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    def require_session(self, view: View) -> View:
        """Demand a valid bearer token, and say so in the OpenAPI document."""
        document_security = self.doc(security=[{"bearerAuth": []}])
        document_errors = self.document_errors("unauthorized")
        return cast(View, document_security(document_errors(jwt_required()(view))))

    def document_errors(self, *codes: str) -> Callable[[View], View]:
        """List a route's error codes in the OpenAPI document, under their statuses."""

        def decorate(view: View) -> View:
            for status, group in groupby(codes, STATUS_BY_ERROR_CODE.__getitem__):
                description = ", ".join(group)
                view = self.alt_response(status, schema=ErrorSchema, description=description)(view)
            return view

        return decorate


class ReelcoveApi(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema

    def __init__(self, app: Flask):
        super().__init__(
            app,
            spec_kwargs={"title": "Reelcove sync", "version": "1", "openapi_version": "3.1.0"},
        )
        self.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
        app.extensions["openapi"] = self.spec
