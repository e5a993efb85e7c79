from uuid import uuid4

import pytest
from flask_migrate import upgrade

from replydeck.accounts import service
from replydeck.accounts.models import Company, Role
from replydeck.app import create_app
from replydeck.auth.sessions import create_session
from replydeck.extensions import Base, db
from replydeck.settings import Settings
from tests.actors import Actor
from tests.database import create_temporary_database
from tests.fakes.mailer import RecordingMailer
from tests.processes import SECRET_KEY


def build_settings(database_url, **overrides):
    values = {
        "database_url": database_url,
        "redis_url": None,
        "secret_key": SECRET_KEY,
        "public_url": "https://replydeck.example",
    }
    return Settings(**values | overrides)


@pytest.fixture(scope="session")
def database_url():
    """A migrated database that belongs to this pytest run."""
    with create_temporary_database() as url:
        with create_app(build_settings(url), None, RecordingMailer()).app_context():
            upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change the settings of `app`."""
    return {}


@pytest.fixture
def settings(database_url, settings_overrides):
    return build_settings(database_url, **settings_overrides)


@pytest.fixture
def ai_provider():
    return None


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def app(settings, ai_provider, mailer):
    """The app on empty tables. No context is pushed, so each request has its own session."""
    app = create_app(settings, ai_provider, mailer)
    with app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_company(app):
    def create(name):
        with app.app_context():
            return service.create_company(name).id

    return create


@pytest.fixture
def company_id(create_company):
    return create_company("Northwind")


@pytest.fixture
def create_actor(app, company_id):
    def create(role=Role.MEMBER, company_id=company_id):
        email = f"{role}-{uuid4().hex[:8]}@northwind.example"
        with app.app_context():
            company = db.session.get_one(Company, company_id)
            user_id = service.create_user(company, email, "Test User", role).id
            token, _ = create_session(user_id)
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return Actor(user_id, company_id, email, token, client)

    return create


@pytest.fixture
def member(create_actor):
    return create_actor(Role.MEMBER)


@pytest.fixture
def manager(create_actor):
    return create_actor(Role.MANAGER)


@pytest.fixture
def other_company_manager(create_actor, create_company):
    return create_actor(Role.MANAGER, create_company("Contoso"))
