import pytest
from flask_migrate import downgrade, upgrade
from flask_migrate.cli import db as db_commands
from psycopg import IntegrityError
from sqlalchemy import inspect

from replydeck.app import create_app
from replydeck.extensions import db
from tests.app_settings import build_settings
from tests.database import connect, create_temporary_database


def test_models_match_the_migrations(app):
    result = app.test_cli_runner().invoke(db_commands, ["check"])

    assert result.exit_code == 0, result.output


def test_migrations_can_be_reverted_and_applied_again(mailer):
    with create_temporary_database() as url:
        app = create_app(build_settings(url), None, mailer)
        with app.app_context():
            upgrade()
            downgrade(revision="base")
            assert inspect(db.engine).get_table_names() == ["alembic_version"]
            upgrade()
            db.engine.dispose()


@pytest.mark.parametrize(
    ("statement", "constraint"),
    [
        ("UPDATE templates SET title = ''", "ck_templates_text"),
        ("UPDATE templates SET deleted = true", "ck_templates_text"),
        ("UPDATE templates SET scope = 'company'", "ck_templates_owner"),
        (
            "UPDATE templates SET scope = 'company', owner_user_id = NULL",
            "fk_templates_company_id_category_id_library_id",
        ),
        ("UPDATE categories SET level = 4 WHERE name = 'Child'", "ck_categories_level"),
        ("UPDATE categories SET level = 3 WHERE name = 'Child'", "fk_categories_parent"),
        (
            "UPDATE categories SET scope = 'company', owner_user_id = NULL WHERE name = 'Child'",
            "fk_categories_parent",
        ),
        (
            "UPDATE categories SET name_key = 'same', parent_id = NULL, level = 1",
            "uq_categories_sibling_name",
        ),
    ],
)
def test_database_enforces_the_library_rules(database_url, member, statement, constraint):
    parent = member.create_category(name="Parent")
    member.create_category(name="Child", parentId=parent["id"])
    member.create_template(categoryId=parent["id"])

    with connect(database_url) as connection, pytest.raises(IntegrityError, match=constraint):
        connection.execute(statement)
