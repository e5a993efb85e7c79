"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

ADMIN_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///postgres").set(
    drivername="postgresql"
)


def connect(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, autocommit=True)


def connect_as_admin() -> psycopg.Connection:
    return connect(ADMIN_URL.render_as_string(hide_password=False))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"replydeck_test_{uuid4().hex}"
    with connect_as_admin() as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        yield ADMIN_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with connect_as_admin() as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
