from sqlalchemy import event

from replydeck.extensions import db
from replydeck.sync.changes import CategoryUpsert, TemplateUpsert
from replydeck.sync.writer import LibraryWriter
from tests.actors import build_category_upsert, build_template_upsert


def count_push_statements(app, actor, changes):
    statements = []
    with app.app_context():
        event.listen(db.engine, "before_cursor_execute", lambda *call: statements.append(call))
    actor.push_changes(*changes)
    return len(statements)


def test_statement_count_does_not_depend_on_the_number_of_templates(app, member):
    small, large = ([build_template_upsert() for _ in range(size)] for size in (1, 200))

    assert count_push_statements(app, member, small) == count_push_statements(app, member, large)


def test_later_chunk_can_use_a_category_of_an_earlier_one(app, member):
    category = build_category_upsert(scope="company")
    template = build_template_upsert(scope="company", categoryId=category["id"])

    with app.app_context():
        writer = LibraryWriter(member.company_id)
        writer.apply_changes([CategoryUpsert(**category)])
        writer.apply_changes([TemplateUpsert(**template)])
        writer.commit()

    assert member.list_templates()[0]["categoryId"] == category["id"]


def test_rollback_discards_applied_changes(app, member):
    with app.app_context():
        writer = LibraryWriter(member.company_id)
        writer.apply_changes([TemplateUpsert(**build_template_upsert(scope="company"))])
        db.session.rollback()

    assert member.list_templates() == []
