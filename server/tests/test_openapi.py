"""Sends generated valid and invalid requests to every operation of openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.fakes.ai_provider import FakeAiProvider
from tests.managed_process import SERVER_DIRECTORY

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def ai_provider():
    return FakeAiProvider()


@pytest.fixture
def settings_overrides():
    return {"ai": {"rate_limit": "10000/minute"}}


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_has_a_documented_status_and_matches_its_schema(case, app, manager):
    response = case.call(app=app, headers={"Authorization": f"Bearer {manager.token}"})

    # Status 500 is not documented, so it fails the status check. 502 and 504 are the provider's.
    case.validate_response(
        response,
        checks=[
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )
