from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from largo.api.app import create_app


@pytest.fixture
def start_client(settings):
    """Each call starts another application, as another API process would."""
    with ExitStack() as stack:

        def start_client(**overrides):
            app = create_app(settings.model_copy(update=overrides))
            return stack.enter_context(TestClient(app))

        yield start_client


@pytest.fixture
def client(town_release, start_client):
    return start_client()
