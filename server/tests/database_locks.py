"""Holds a transaction at a chosen statement, so that a test controls the order of a race."""

from contextlib import contextmanager

from tests.database import connect
from tests.loopback import wait_until

BLOCKED_BACKENDS = (
    "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@contextmanager
def block_writes(database_url, table):
    """Stall any transaction at its first write to `table`."""
    with connect(database_url) as connection, connection.transaction():
        connection.execute(f"LOCK TABLE {table} IN SHARE MODE")
        yield


def wait_for_blocked_writes(database, write_count=1):
    query = f"SELECT count(*) FROM {BLOCKED_BACKENDS}"
    wait_until(lambda: database.execute(query).fetchone()[0] >= write_count)
