"""Faults injected into the production processes, which share the database of the `app` fixture."""

import json
import signal
import socket
import time

import httpx
import pytest
from redis import Redis

from replydeck.app import MAX_BODY_BYTES
from tests.actors import build_template_upsert
from tests.database_locks import BLOCKED_BACKENDS, block_writes, wait_for_blocked_writes
from tests.loopback import HOST, wait_until
from tests.production_stack import run_production_stack

RECOVERY_SECONDS = 2


@pytest.fixture(scope="module")
def shared_stack(database_url):
    # The provider accepts connections and never answers.
    with (
        socket.create_server((HOST, 0), backlog=128) as provider,
        run_production_stack(
            database_url,
            AI_BASE_URL=f"http://{HOST}:{provider.getsockname()[1]}/v1",
            AI_TEXT_MODEL="text-model",
            AI_TIMEOUT_SECONDS="3",
            DATABASE_POOL_SIZE="2",
            MAIL_TIMEOUT_SECONDS="2",
            SIGN_IN_EMAIL_RATE_LIMIT="1000/minute",
            TASK_RECOVERY_SECONDS=str(RECOVERY_SECONDS),
        ) as stack,
    ):
        yield stack


@pytest.fixture
def stack(shared_stack):
    shared_stack.smtp.is_hanging = False
    shared_stack.smtp.hung_message_count = 0
    shared_stack.start()
    return shared_stack


def wait_for_erasure(database):
    wait_until(lambda: database.execute("SELECT id FROM users WHERE erased_at < now()").fetchone())


def send_request(stack, actor, method, path, **options):
    headers = {"Authorization": f"Bearer {actor.token}"}
    return stack.http.request(method, path, headers=headers, **options)


def push_change(stack, actor, change):
    return send_request(stack, actor, "POST", "/sync", json={"changes": [change]})


def request_link(stack, actor):
    return stack.http.post("/auth/link", json={"email": actor.email})


def verify_mailed_token(stack, actor):
    return stack.http.post("/auth/verify", json={"token": stack.smtp.wait_for_token(actor.email)})


def list_titles(actor):
    return [template["title"] for template in actor.list_templates()]


def test_server_killed_during_a_push_loses_no_acknowledged_write(
    stack, member, database, database_url, executor
):
    push_change(stack, member, build_template_upsert(title="Acknowledged")).raise_for_status()
    change = build_template_upsert(title="Interrupted")
    with block_writes(database_url, "change_receipts"):
        push = executor.submit(push_change, stack, member, change)
        wait_for_blocked_writes(database)
        stack.web.kill()
    assert isinstance(push.exception(), httpx.TransportError)
    assert list_titles(member) == ["Acknowledged"]

    stack.start()

    assert push_change(stack, member, change).json()["results"][0]["outcome"] == "applied"
    assert list_titles(member) == ["Acknowledged", "Interrupted"]


def test_connection_dropped_during_a_push_gets_503_and_the_retry_applies(
    stack, member, database, database_url, executor
):
    change = build_template_upsert()
    with block_writes(database_url, "change_receipts"):
        push = executor.submit(push_change, stack, member, change)
        wait_for_blocked_writes(database)
        database.execute(f"SELECT pg_terminate_backend(pid) FROM {BLOCKED_BACKENDS}")
        response = push.result()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert push_change(stack, member, change).json()["results"][0]["outcome"] == "applied"


def test_dropped_idle_connections_fail_no_request(stack, member, database):
    stack.sign_in(member.email)

    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )

    assert stack.sign_in(member.email)


def test_mail_is_sent_after_its_worker_is_killed(stack, member):
    stack.smtp.is_hanging = True
    request_link(stack, member).raise_for_status()
    wait_until(lambda: stack.smtp.hung_message_count)
    stack.worker.kill()
    stack.smtp.is_hanging = False

    # A starting worker takes over only the tasks that are at least this old.
    time.sleep(RECOVERY_SECONDS)
    stack.start()

    assert verify_mailed_token(stack, member).status_code == 200


def test_mail_is_retried_after_the_smtp_server_hangs(stack, member):
    stack.smtp.is_hanging = True
    assert request_link(stack, member).status_code == 204
    wait_until(lambda: stack.smtp.hung_message_count)

    stack.smtp.is_hanging = False

    assert verify_mailed_token(stack, member).status_code == 200


def test_deletion_completes_after_its_worker_is_killed(stack, member, database, database_url):
    member.create_template()
    with block_writes(database_url, "preferences"):
        send_request(stack, member, "POST", "/me/deletion").raise_for_status()
        wait_for_blocked_writes(database)
        stack.worker.kill()

    stack.start()

    wait_for_erasure(database)
    assert database.execute("SELECT id FROM templates").fetchall() == []


def test_sign_in_gets_503_without_redis_and_recovers(stack, member):
    stack.redis.kill()

    response = request_link(stack, member)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    stack.start()
    assert stack.sign_in(member.email)


def test_deletion_without_redis_is_only_delayed(stack, member, database):
    member.create_template()
    stack.redis.kill()

    assert send_request(stack, member, "POST", "/me/deletion").status_code == 204

    stack.start()
    wait_for_erasure(database)
    assert database.execute("SELECT id FROM templates").fetchall() == []


def test_sync_works_while_redis_hangs(stack, member):
    stack.redis.send_signal(signal.SIGSTOP)
    try:
        assert push_change(stack, member, build_template_upsert()).status_code == 200
        assert stack.http.get("/health/ready").json()["status"] == "degraded"
    finally:
        stack.redis.send_signal(signal.SIGCONT)


def test_open_socket_receives_events_again_after_redis_restarts(stack, member):
    with stack.connect_socket(member.token) as client:
        stack.redis.kill()
        stack.start()

        def push_and_get_events():
            push_change(stack, member, build_template_upsert()).raise_for_status()
            return client.input_buffer

        assert wait_until(push_and_get_events)[0] == ["templates_changed"]


def test_concurrent_calls_to_a_hanging_provider_all_time_out(stack, member, executor):
    body = {"text": "Hello", "tone": "neutral", "language": "en", "emojiRange": "none"}
    calls = [
        executor.submit(send_request, stack, member, "POST", "/ai/reply", json=body)
        for _ in range(16)
    ]

    assert {(call.result().status_code, call.result().json()["code"]) for call in calls} == {
        (504, "ai_failed")
    }


def test_chunked_body_past_the_limit_gets_413(stack):
    response = stack.http.post("/auth/link", content=iter([b" " * MAX_BODY_BYTES, b"{}"]))

    assert response.status_code == 413


def test_sign_in_leaves_no_email_or_token_in_redis_or_the_logs(stack, member):
    with Redis.from_url(stack.redis.url, socket_timeout=30) as redis, redis.monitor() as monitor:
        request_link(stack, member).raise_for_status()
        token = stack.smtp.wait_for_token(member.email)
        stack.http.get("/auth/open", params={"token": token}).raise_for_status()
        redis.echo("end")
        commands = list(iter(lambda: monitor.next_command()["command"], "ECHO end"))

    web_log = [json.loads(line) for line in stack.web.read_log().splitlines()]
    assert "/auth/open" in [entry.get("route") for entry in web_log]
    for secret in (token, member.email):
        assert secret not in f"{commands}{web_log}{stack.worker.read_log()}"
