import threading

import pytest

from replydeck.ai.http_provider import HttpAiProvider
from replydeck.ai.settings import AiSettings
from tests.ai.provider_server import ProviderServer
from tests.fakes.ai_provider import FakeAiProvider


@pytest.fixture
def ai_provider():
    return FakeAiProvider()


@pytest.fixture
def provider_server():
    with ProviderServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.stopped.set()
        server.shutdown()


@pytest.fixture
def create_http_provider(provider_server):
    def create(**overrides):
        defaults = {
            "base_url": provider_server.base_url,
            "text_model": "text-model",
            "transcription_model": "whisper-model",
        }
        return HttpAiProvider(AiSettings(**defaults | overrides))

    return create
