import pytest

from replydeck.settings import load_production_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///replydeck",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://replydeck.example/",
    "MAIL_SERVER": "localhost",
    "MAIL_SENDER": "sign-in@replydeck.example",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_trailing_slash_of_the_public_url_is_removed():
    assert load_production_settings().public_url == "https://replydeck.example"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_names_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: not set"):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short-secret"),
        ("DATABASE_URL", "mysql://user:password@localhost"),
        ("PUBLIC_URL", "replydeck.example"),
        ("PUBLIC_URL", "http://replydeck.example"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"),
        ("AI_TIMEOUT_SECONDS", "9999"),
    ],
)
def test_production_names_an_invalid_variable_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_production_settings()

    assert value not in str(exit_info.value)


def test_unparsable_rate_limit_is_refused(monkeypatch):
    monkeypatch.setenv("SIGN_IN_EMAIL_RATE_LIMIT", "often")

    with pytest.raises(SystemExit, match="SIGN_IN_EMAIL_RATE_LIMIT"):
        load_production_settings()
