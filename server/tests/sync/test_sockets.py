import pytest

from replydeck.accounts.models import Role


@pytest.fixture
def connect_socket(app):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


@pytest.fixture
def list_notified_actors(connect_socket, member, manager, other_company_manager):
    actors = [member, manager, other_company_manager]
    sockets = [connect_socket({"token": actor.token}) for actor in actors]
    return lambda: [a for a, socket in zip(actors, sockets, strict=True) if socket.get_received()]


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": "invalid"}, {"token": 7}, {"token": "\ud83d"}]
)
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_socket_of_a_deactivated_user_is_refused(connect_socket, member):
    member.deactivate()

    assert not connect_socket({"token": member.token}).is_connected()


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
