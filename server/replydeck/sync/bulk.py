"""Statements that pass many values in one parameter.

PostgreSQL allows at most 65,535 parameters, and the driver's cost grows with their number.
"""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Text,
    Uuid,
    any_,
    cast,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from replydeck.extensions import Base, db


def match_ids(column: InstrumentedAttribute[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def upsert_rows(model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    """Insert `rows`, or replace the rows that have their primary keys. A missing key is NULL."""
    if not rows:
        return
    table = model.__table__
    names = [column.name for column in table.columns if not column.computed]
    document = to_json([{name: row.get(name) for name in names} for row in rows]).decode()
    source = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(literal(document, Text), JSON)
    ).table_valued(*names)
    statement = insert(model).from_select(names, select(source))
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=list(table.primary_key),
            set_={name: statement.excluded[name] for name in names},
        )
    )
