"""Schemathesis sends valid and invalid requests, generated from the committed OpenAPI file."""

import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.processes import DEFAULT_TIMEOUT_S
from largo.settings import SERVER_DIRECTORY

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@schema.parametrize()
@hypothesis.settings(max_examples=25, suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_gets_a_documented_reply_and_no_5xx(case, shared_deployment):
    case.call_and_validate(
        base_url=str(shared_deployment.client.base_url),
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
        timeout=DEFAULT_TIMEOUT_S,
    )
