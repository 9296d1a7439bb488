import subprocess
import sys

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from reelcove.openapi import OPENAPI_PATH
from tests.support.builders import create_email

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.body or operation.query]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def test_the_committed_document_is_current():
    # A second application in this process would rebind the extensions of the first.
    script = "from reelcove.openapi import *; print(render_openapi_document(), end='')"

    document = subprocess.check_output([sys.executable, "-c", script], env={}, text=True)

    assert document == OPENAPI_PATH.read_text(encoding="utf-8")


@pytest.mark.parametrize(
    ("operation", "mode"),
    [(operation, GenerationMode.POSITIVE) for operation in OPERATIONS]
    + [(operation, GenerationMode.NEGATIVE) for operation in OPERATIONS_WITH_INPUT],
    ids=lambda value: getattr(value, "label", None),
)
def test_generated_requests_get_documented_responses(app, sign_in, monkeypatch, operation, mode):
    monkeypatch.setitem(app.config, "CODE_REQUEST_IP_LIMIT", "1000/hour")
    headers = {"Authorization": f"Bearer {sign_in(create_email()).token}"}

    @given(operation.as_strategy(generation_mode=mode))
    @settings(
        max_examples=50,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()
