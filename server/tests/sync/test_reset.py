import pytest

from replydeck.auth.links import create_sign_in_token


@pytest.fixture
def reset_sync(app):
    def reset():
        result = app.test_cli_runner().invoke(args=["sync", "reset", "--yes"])
        assert result.exit_code == 0, result.output

    return reset


def test_reset_revokes_sessions(reset_sync, member):
    reset_sync()

    assert member.client.get("/sync").status_code == 401


def test_reset_revokes_sign_in_tokens(reset_sync, app, client, member):
    with app.app_context():
        token = create_sign_in_token(member.id)

    reset_sync()

    assert client.post("/auth/verify", json={"token": token}).json["code"] == "invalid_link"


def test_reset_rotates_the_epoch(reset_sync, member, create_actor):
    previous_epoch = member.pull_page()["syncEpoch"]

    reset_sync()

    assert create_actor().pull_page()["syncEpoch"] != previous_epoch


def test_reset_notifies_open_apps(reset_sync, app, member):
    socket = app.extensions["socketio"].test_client(app, auth={"token": member.token})

    reset_sync()

    assert socket.get_received()
