"""flask-smorest, adapted to the error format and the bearer token."""

from collections.abc import Callable
from itertools import groupby
from typing import Any, TypeVar, cast

import flask_smorest
from flask import Flask
from flask_jwt_extended import jwt_required

from reelcove.errors import STATUS_BY_ERROR_CODE, ErrorSchema
from reelcove.request_parser import RequestParser

View = TypeVar("View", bound=Callable[..., Any])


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
