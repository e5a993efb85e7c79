from replydeck.settings import Settings

SECRET_KEY = "test-secret-key-of-at-least-32-characters"


def build_settings(database_url, **overrides):
    values = {
        "database_url": database_url,
        "redis_url": None,
        "secret_key": SECRET_KEY,
        "public_url": "https://replydeck.example",
    }
    return Settings(**values | overrides)
