"""Random batches over a few ids, so that changes collide within and across requests."""

import random
from uuid import uuid4

import pytest

from replydeck.accounts.models import Role
from tests.actors import (
    build_category_upsert,
    build_change,
    build_favorite_set,
    build_template_upsert,
    format_time,
)
from tests.database import connect

# The rules that no database constraint enforces. Each query returns the rows that break one.
VIOLATION_QUERIES = [
    "SELECT t.id FROM templates t JOIN categories c ON c.id = t.category_id WHERE c.deleted",
    "SELECT c.id FROM categories c JOIN categories p ON p.id = c.parent_id WHERE p.deleted",
    "SELECT t.id FROM favorites f JOIN templates t ON t.id = f.template_id"
    " WHERE t.deleted AND NOT f.deleted",
    "SELECT id FROM companies"
    " WHERE template_count <> (SELECT count(*) FROM templates WHERE NOT deleted)",
]


def build_random_change(rng, ids):
    record_id, parent_id = rng.choice(ids), rng.choice([None, *ids])
    fields = {
        "id": record_id,
        "scope": "company" if record_id in ids[:6] else "personal",
        "updatedAt": format_time(minutes_ago=rng.choice([-5, -5, 5])),
    }
    return rng.choice(
        [
            build_template_upsert(**fields, categoryId=parent_id, body=rng.choice("abc")),
            *[build_category_upsert(**fields, parentId=parent_id, name=rng.choice("aAb"))] * 2,
            build_change("template.delete", **fields),
            *[build_change("category.delete", **fields)] * 2,
            build_change("category.reorder", **fields, sortIndex=rng.randrange(3)),
            build_favorite_set({"id": record_id}, deleted=rng.random() < 0.3),
        ]
    )


@pytest.mark.parametrize("seed", range(3))
def test_random_batches_never_fail_or_break_a_rule(database_url, create_actor, seed):
    rng = random.Random(seed)
    shared_ids = [str(uuid4()) for _ in range(6)]
    managers = [
        (create_actor(Role.MANAGER), shared_ids + [str(uuid4()) for _ in range(3)])
        for _ in range(2)
    ]

    with connect(database_url) as connection:
        for _ in range(25):
            manager, ids = rng.choice(managers)
            manager.push_changes(
                *(build_random_change(rng, ids) for _ in range(rng.randrange(1, 20)))
            )

            for query in VIOLATION_QUERIES:
                assert connection.execute(query).fetchall() == [], query
