from threading import Thread
from unittest.mock import Mock

import pytest
import socketio
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.serving import make_server

from replydeck.accounts.models import Role
from replydeck.extensions import db
from tests.actors import Actor
from tests.loopback import HOST


@pytest.fixture
def connect_socket(app):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


@pytest.fixture
def list_notified_actors(connect_socket, member, manager, other_company_manager):
    actors = [member, manager, other_company_manager]
    sockets = [connect_socket({"token": actor.token}) for actor in actors]
    return lambda: [a for a, socket in zip(actors, sockets, strict=True) if socket.get_received()]


@pytest.fixture
def get_refusal_message(app):
    """Connects over a real socket, because the test client discards the refusal's message."""
    server = make_server(HOST, 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()

    def get_message(actor):
        errors = []
        client = socketio.Client(request_timeout=60)
        client.on("connect_error", errors.append)
        with pytest.raises(socketio.exceptions.ConnectionError):
            client.connect(
                f"http://{HOST}:{server.port}",
                auth={"token": actor.token},
                transports=["websocket"],
                wait_timeout=60,
            )
        return errors[0]["message"]

    yield get_message
    server.shutdown()


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": "invalid"}, {"token": 7}, {"token": "\ud83d"}]
)
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_socket_of_a_deactivated_user_is_refused_as_inactive(get_refusal_message, member):
    member.deactivate()

    assert get_refusal_message(member) == "account_inactive"


def test_socket_of_a_revoked_session_is_refused_as_unauthorized(get_refusal_message, member):
    member.revoke_sessions()

    assert get_refusal_message(member) == "unauthorized"


def test_socket_is_refused_as_unavailable_during_a_database_outage(
    get_refusal_message, member, monkeypatch
):
    monkeypatch.setattr(db.session, "execute", Mock(side_effect=PoolTimeoutError))

    assert get_refusal_message(member) == "service_unavailable"


def test_event_has_no_content(connect_socket, member):
    socket = connect_socket({"token": member.token})

    member.create_template()

    [event] = socket.get_received()
    assert event["name"] == "templates_changed"
    assert not any(event["args"])


def test_company_change_notifies_only_that_company(list_notified_actors, member, manager):
    manager.create_template(scope="company")

    assert list_notified_actors() == [member, manager]


def test_personal_change_notifies_only_its_owner(list_notified_actors, member):
    member.create_template()

    assert list_notified_actors() == [member]


def test_rejected_change_notifies_nobody(list_notified_actors, manager):
    manager.create_template(scope="company", title="")

    assert list_notified_actors() == []


def test_role_change_notifies_the_user(list_notified_actors, member):
    member.set_role(Role.MANAGER)

    assert list_notified_actors() == [member]


def test_deactivation_notifies_the_user(list_notified_actors, member):
    member.deactivate()

    assert list_notified_actors() == [member]


def test_revocation_notifies_the_user(list_notified_actors, member):
    member.revoke_sessions()

    assert list_notified_actors() == [member]


def test_event_for_a_user_without_sessions_reaches_nobody(list_notified_actors, member):
    member.sign_out()

    member.set_role(Role.MANAGER)

    assert list_notified_actors() == []


@pytest.mark.parametrize(
    "end_session", [Actor.deactivate, Actor.revoke_sessions, Actor.sign_out, Actor.expire_sessions]
)
def test_open_socket_of_an_ended_session_gets_no_later_event(
    connect_socket, member, manager, end_session
):
    socket = connect_socket({"token": member.token})
    end_session(member)
    socket.get_received()

    manager.create_template(scope="company")

    assert socket.get_received() == []
