from concurrent.futures import ThreadPoolExecutor

import pytest
from flask_migrate import upgrade

from replydeck.accounts import service
from replydeck.accounts.models import Role
from replydeck.app import create_app
from replydeck.extensions import Base, db
from tests.actors import create_signed_in_actor
from tests.app_settings import build_settings
from tests.database import connect, create_temporary_database
from tests.fakes.mailer import RecordingMailer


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
        return create_signed_in_actor(app, company_id, role)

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


@pytest.fixture
def database(database_url):
    with connect(database_url) as connection:
        yield connection


@pytest.fixture
def executor():
    with ThreadPoolExecutor(16) as executor:
        yield executor
