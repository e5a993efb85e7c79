"""Recognizes the CSV layouts that an import reads."""

import re
from dataclasses import dataclass

from replydeck.csv_files import (
    MAX_ROWS_ABOVE_HEADER,
    CsvFile,
    InvalidFileError,
    Row,
    Table,
    get_column_names,
)

EXPORT_COLUMNS = ["title", "body", "category", "shortcut", "id"]


@dataclass(frozen=True)
class Layout:
    name: str
    # A header is matched to its layout by this column.
    body_column: str
    other_fields_by_column: dict[str, str]
    has_shortcut_lists: bool = False
    has_formula_escapes: bool = False

    @property
    def fields_by_column(self) -> dict[str, str]:
        common_fields = ["title", "category", "shortcut", "is_private"]
        return {
            self.body_column: "body",
            **{field: field for field in common_fields},
            **self.other_fields_by_column,
        }


_TEXT_EXPANDER = Layout("TextExpander", "snippet", {"abbreviation": "shortcut", "label": "title"})
_LAYOUTS = [
    Layout(
        "Replydeck",
        "body",
        {"id": "id", "shortcuts": "shortcut"},
        has_shortcut_lists=True,
        has_formula_escapes=True,
    ),
    _TEXT_EXPANDER,
    Layout("Chatwoot", "content", {"short_code": "shortcut"}),
    Layout(
        "LiveChat", "text", {"shortcuts": "shortcut", "tags": "shortcut"}, has_shortcut_lists=True
    ),
]
_KNOWN_COLUMNS = {column for layout in _LAYOUTS for column in layout.fields_by_column}
_IMPLICIT_HEADER = Row(0, ["abbreviation", "snippet", "label"])


def read_template_table(file: CsvFile) -> tuple[Layout, Table]:
    if _is_headerless(file):
        return _TEXT_EXPANDER, file.read_table(_IMPLICIT_HEADER, _TEXT_EXPANDER.fields_by_column)

    header = file.find_header(layout.body_column for layout in _LAYOUTS)
    if header is None:
        raise InvalidFileError(
            "The file has no header with the column `body`. "
            f"Name its columns in the first line: {','.join(EXPORT_COLUMNS)} in any order, "
            f"or {','.join(_IMPLICIT_HEADER.cells)} for TextExpander."
        )
    layout = next(layout for layout in _LAYOUTS if layout.body_column in get_column_names(header))
    return layout, file.read_table(header, layout.fields_by_column)


def _is_headerless(file: CsvFile) -> bool:
    """Tell TextExpander's rows from a header, including one with unknown column names."""
    for row in file.rows[: MAX_ROWS_ABOVE_HEADER + 1]:
        # One known name is not enough, because a snippet's label can be "Text".
        if len(_KNOWN_COLUMNS.intersection(get_column_names(row))) > 1:
            return False
    first_row = file.rows[0]
    if len(first_row.cells) < 2 or any(cell.strip() for cell in first_row.cells[3:]):
        return False
    abbreviation, snippet = (cell.strip() for cell in first_row.cells[:2])
    is_header = get_column_names(first_row)[0] in {*_KNOWN_COLUMNS, "name"} or all(
        re.fullmatch(r"[^\W\d]+", cell) for cell in (abbreviation, snippet)
    )
    return len(abbreviation.split()) <= 1 and bool(snippet) and not is_header
