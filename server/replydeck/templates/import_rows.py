"""Validates the rows of an import file."""

from dataclasses import dataclass, field
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError
from pydantic_core import ErrorDetails

from replydeck.csv_files import Row, Table
from replydeck.templates.cells import (
    CATEGORY_SEPARATOR,
    SHORTCUT_SEPARATOR,
    split_items,
    unescape_formula,
)
from replydeck.templates.layouts import Layout
from replydeck.templates.rules import (
    MAX_CATEGORY_LEVEL,
    MAX_TITLE_LENGTH,
    Body,
    CategoryName,
    Shortcut,
    Title,
)

_DERIVED_TITLE_WORD_COUNT = 7

_MESSAGES_BY_ERROR_TYPE = {
    "missing": "is empty",
    "bool_parsing": "must be true or false, not {value!r}",
    "string_pattern_mismatch": "{value!r} contains whitespace",
    "string_too_long": "has {length} characters, and the limit is {max_length}",
    "too_long": "has {actual_length} levels, and the limit is {max_length}",
    "uuid_parsing": "{value!r} is not from an export. Leave it empty for a new template",
}


class _RowPrivacy(BaseModel):
    is_private: bool = False


class TemplateRow(BaseModel):
    line_number: int
    body: Body
    title: Title | None = None
    category: Annotated[tuple[CategoryName, ...], Field(max_length=MAX_CATEGORY_LEVEL)] = ()
    shortcut: Shortcut = None
    id: UUID | None = None

    def get_title(self) -> str:
        first_words = " ".join(self.body.split()[:_DERIVED_TITLE_WORD_COUNT])
        return self.title or self.shortcut or first_words[:MAX_TITLE_LENGTH].rstrip()


@dataclass
class ParsedRows:
    # The fields for which the file has a column.
    field_names: set[str]
    rows: list[TemplateRow] = field(default_factory=list)
    private_line_numbers: list[int] = field(default_factory=list)
    causes_by_line: dict[int, str] = field(default_factory=dict)


def parse_rows(layout: Layout, table: Table) -> ParsedRows:
    parsed = ParsedRows(set(table.column_indexes))
    for row in table.rows:
        try:
            values = _read_values(layout, table, row)
            if _RowPrivacy.model_validate(values).is_private:
                parsed.private_line_numbers.append(row.line_number)
            else:
                parsed.rows.append(TemplateRow.model_validate(values))
        except ValidationError as error:
            causes = "; ".join(map(_describe_error, error.errors()))
            parsed.causes_by_line[row.line_number] = causes
        except ValueError as error:
            parsed.causes_by_line[row.line_number] = str(error)
    return parsed


def _read_values(layout: Layout, table: Table, row: Row) -> dict[str, object]:
    if len(row.cells) == 1 and len(table.header.cells) > 1:
        raise ValueError(
            f"1 cell in a table of {len(table.header.cells)} columns. "
            "Put quotes around a cell that contains a line break."
        )
    values: dict[str, object] = {"line_number": row.line_number}
    for name, cell in table.get_fields(row).items():
        text = unescape_formula(cell) if layout.has_formula_escapes else cell
        if not text.strip():
            continue
        if name == "category":
            values[name] = split_items(text, CATEGORY_SEPARATOR)
        elif name == "shortcut" and layout.has_shortcut_lists:
            values[name] = next(iter(split_items(text, SHORTCUT_SEPARATOR)), None)
        else:
            values[name] = text if name in ("body", "title") else text.strip()
    return values


def _describe_error(error: ErrorDetails) -> str:
    value = error["input"]
    message = _MESSAGES_BY_ERROR_TYPE.get(error["type"], "is invalid: {message}").format(
        value=value, length=len(value), message=error["msg"], **error.get("ctx", {})
    )
    return f"{error['loc'][0]} {message}"
