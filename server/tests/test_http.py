import io
import json
import logging

import pytest

from replydeck.app import MAX_BODY_BYTES, create_app
from replydeck.logs import create_log_formatter
from replydeck.sync.routes import MAX_PUSH_BYTES
from tests.app_settings import build_settings
from tests.loopback import HOST, find_free_port

FINGERPRINT = ":".join(["AB"] * 32)
MARKER = "confidential-marker"


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(create_log_formatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/missing", "not_found"), ("DELETE", "/sync", "method_not_allowed")],
)
def test_routing_errors_have_the_error_format(client, method, path, expected_code):
    body = client.open(path, method=method).json

    assert (body["code"], set(body)) == (expected_code, {"code", "message", "details"})


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000], ids=len)
def test_malformed_json_gets_400(client, body):
    response = client.post("/auth/link", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "invalid_request")


@pytest.mark.parametrize(
    ("path", "max_bytes"), [("/auth/link", MAX_BODY_BYTES), ("/sync", MAX_PUSH_BYTES)]
)
def test_oversized_body_gets_413_without_being_read(member, path, max_bytes):
    stream = io.BytesIO(b" " * (max_bytes + 1))

    response = member.client.post(path, input_stream=stream, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
    assert stream.tell() == 0


@pytest.mark.parametrize("path", ["/health/live", "/auth/open", "/missing"])
def test_responses_have_security_headers(client, path):
    headers = client.get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "default-src 'none'" in headers["Content-Security-Policy"]


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
def test_health_checks_pass(client, path):
    assert client.get(path).json == {"status": "ok"}


def test_unreachable_database_fails_readiness_but_not_liveness(mailer):
    settings = build_settings(f"postgresql://{HOST}:{find_free_port()}/replydeck")
    client = create_app(settings, None, mailer).test_client()

    assert client.get("/health/live").status_code == 200
    assert client.get("/health/ready").status_code == 503


@pytest.mark.parametrize(
    "settings_overrides", [{"android_certificate_fingerprints": FINGERPRINT.lower()}]
)
def test_asset_links_name_the_app_and_its_certificate(client):
    [statement] = client.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.replydeck",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


def test_request_is_logged_with_the_id_of_its_response(client, read_log):
    response = client.get("/health/live")

    [entry] = read_log()
    assert (entry["route"], entry["status"]) == ("/health/live", 200)
    assert entry["request_id"] == response.headers["X-Request-ID"]


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-1234", True), ("<a b c d e>", False)])
def test_only_a_well_formed_request_id_is_kept(client, request_id, is_kept):
    response = client.get("/health/live", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) == is_kept


def test_log_has_no_content_query_string_or_token(member, read_log):
    member.create_template(body=MARKER)
    member.client.get(f"/auth/open?token={MARKER}")
    member.client.get(f"/{MARKER}")

    assert len(read_log()) == 3
    assert MARKER not in str(read_log())
    assert member.token not in str(read_log())


def test_query_string_is_removed_from_the_log_message_of_a_library(read_log):
    logging.getLogger("library").error("Error handling request /auth/open?token=%s", MARKER)

    assert read_log()[0]["event"] == "Error handling request /auth/open"


def test_unexpected_exception_is_reported_without_its_message(member, read_log, monkeypatch):
    def raise_error(*_):
        raise ValueError(MARKER)

    monkeypatch.setattr("replydeck.sync.routes.pull_changes", raise_error)

    response = member.client.get("/sync")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert read_log()[0]["exception"] == "ValueError"
    assert MARKER not in str(read_log()) + response.text
