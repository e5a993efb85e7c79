from replydeck.accounts.models import Role
from tests.actors import build_template_upsert
from tests.database import connect
from tests.database_locks import block_writes, wait_for_blocked_writes


def post_change(actor, change):
    return actor.client.post("/sync", json={"changes": [change]})


def test_push_that_waited_for_the_company_lock_sees_a_demotion(
    manager, database, database_url, executor
):
    with connect(database_url) as connection, connection.transaction():
        connection.execute("SELECT id FROM companies FOR NO KEY UPDATE")
        push = executor.submit(post_change, manager, build_template_upsert(scope="company"))
        wait_for_blocked_writes(database)
        manager.set_role(Role.MEMBER)

    assert push.result().json["code"] == "forbidden"


def test_erasure_includes_a_push_that_was_in_progress(member, database, database_url, executor):
    with block_writes(database_url, "change_receipts"):
        push = executor.submit(post_change, member, build_template_upsert())
        wait_for_blocked_writes(database)
        deletion = executor.submit(member.client.post, "/me/deletion")
        wait_for_blocked_writes(database, write_count=2)

    assert (push.result().status_code, deletion.result().status_code) == (200, 204)
    assert database.execute("SELECT id FROM templates").fetchall() == []
