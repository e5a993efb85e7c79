"""Reads CSV files as spreadsheets and other products save them, and writes them for Excel."""

import csv
import io
import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

import chardet
import clevercsv

MAX_FILE_BYTES = 256 * 1024 * 1024
MAX_ROWS_ABOVE_HEADER = 20

_UNICODE_ENCODINGS = ["ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"]
_CODE_PAGES = [*(f"cp{number}" for number in range(1250, 1258)), "cp932", "cp949", "gbk", "big5"]
_DIALECT_SAMPLE_LENGTH = 32_000
# The csv module needs a delimiter even for one column. `_decode_text` rejects this one.
_ABSENT_DELIMITER = "\0"


class InvalidFileError(ValueError):
    """The file cannot be imported. The message is meant for the administrator."""


class InvalidRowsError(InvalidFileError):
    def __init__(self, causes_by_line: Mapping[int, str]) -> None:
        lines = [f"  Line {number}: {cause}" for number, cause in sorted(causes_by_line.items())]
        super().__init__("\n".join([f"Nothing was imported. Invalid rows: {len(lines)}", *lines]))


@dataclass(frozen=True, slots=True)
class Row:
    line_number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    """The rows below a header, and the column index of each known field."""

    header: Row
    column_indexes: dict[str, int]
    rows: list[Row]

    def get_fields(self, row: Row) -> dict[str, str]:
        """Return the cells of `row` by field name, or raise `ValueError` if it has too many."""
        column_count = len(self.header.cells)
        if any(cell.strip() for cell in row.cells[column_count:]):
            raise ValueError(
                f"{len(row.cells)} cells in a table of {column_count} columns. "
                "Put quotes around a cell that contains the delimiter."
            )
        cells = row.cells + [""] * (column_count - len(row.cells))
        return {field: cells[index] for field, index in self.column_indexes.items()}

    def list_ignored_columns(self) -> list[str]:
        known_indexes = self.column_indexes.values()
        return [name for index, name in enumerate(self.header.cells) if index not in known_indexes]


@dataclass(frozen=True)
class CsvFile:
    text: str
    encoding: str
    # Without empty rows.
    rows: list[Row]

    def find_header(self, column_names: Iterable[str]) -> Row | None:
        """Return the first row with one of `column_names`. Title rows can precede it."""
        names = set(column_names)
        candidates = self.rows[: MAX_ROWS_ABOVE_HEADER + 1]
        return next((row for row in candidates if names & set(get_column_names(row))), None)

    def read_table(self, header: Row, fields_by_column: Mapping[str, str]) -> Table:
        column_indexes: dict[str, int] = {}
        for index, name in enumerate(get_column_names(header)):
            field = fields_by_column.get(name)
            if field and column_indexes.setdefault(field, index) != index:
                raise InvalidRowsError({header.line_number: f"two columns hold the {field}"})

        names = [cell.strip() for cell in header.cells]
        while not names[-1]:
            names.pop()
        # A file with one column has no delimiter, so its commas and semicolons are text.
        rows = self.rows if len(header.cells) > 1 else _parse_rows(self.text, _ABSENT_DELIMITER)
        # Concatenated files repeat the header.
        rows = [r for r in rows if r.line_number > header.line_number and r.cells != header.cells]
        return Table(Row(header.line_number, names), column_indexes, rows)


def get_column_names(row: Row) -> list[str]:
    """Return the cells of `row` in snake_case."""
    return [re.sub(r"[\s-]+", "_", cell.strip().lower()) for cell in row.cells]


def read_csv_file(path: Path, encoding: str | None = None) -> CsvFile:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidFileError(f"The file is larger than {MAX_FILE_BYTES >> 20} MiB. Split it.")
    content = path.read_bytes()
    encoding = encoding or _detect_encoding(content)
    text = _decode_text(content, encoding)
    dialect = clevercsv.Detector().detect(text[:_DIALECT_SAMPLE_LENGTH], delimiters=",;\t")
    rows = _parse_rows(text, (dialect and dialect.delimiter) or ",")
    if not rows:
        raise InvalidFileError("The file is empty.")
    return CsvFile(text, encoding, rows)


def format_csv(rows: Iterable[Sequence[object]]) -> bytes:
    """Return `rows` in UTF-8, with the byte order mark that Excel needs to recognize it."""
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL, lineterminator="\n").writerows(rows)
    return output.getvalue().encode("utf-8-sig")


def _detect_encoding(content: bytes) -> str:
    candidates = chardet.detect_all(
        content,
        ignore_threshold=True,
        max_bytes=MAX_FILE_BYTES,
        compat_names=False,
        include_encodings=_UNICODE_ENCODINGS + _CODE_PAGES,
        no_match_encoding=None,
    )
    best = candidates[0]
    if best["encoding"] is None:
        raise InvalidFileError("The file contains binary data or NUL. Save it as CSV in UTF-8.")
    if best["encoding"] in _UNICODE_ENCODINGS:
        return best["encoding"]
    # Short text fits several code pages, so Windows-1252 is the default unless it clearly loses.
    confidence = next((c["confidence"] for c in candidates if c["encoding"] == "cp1252"), 0)
    has_few_non_ascii_characters = sum(byte > 0x7F for byte in set(content)) < 3
    if has_few_non_ascii_characters or confidence >= best["confidence"] / 2:
        return "cp1252"
    raise InvalidFileError(
        f"The file seems to be in the encoding {best['encoding']}. "
        "Name its encoding with --encoding, or save it as CSV in UTF-8."
    )


def _decode_text(content: bytes, encoding: str) -> str:
    try:
        text = content.decode(encoding).removeprefix("\ufeff")
    except (LookupError, UnicodeError) as error:
        raise InvalidFileError(f"The file cannot be decoded as {encoding}: {error}") from error
    if (index := text.find("\0")) >= 0:
        raise InvalidRowsError({text.count("\n", 0, index) + 1: "contains a NUL character"})
    # `format_csv` ends each row with a quote and LF. In its output, a CR is part of a cell's text.
    return text if re.match(r'"[^\r\n]*"\n', text) else re.sub(r"\r\n?", "\n", text)


def _parse_rows(text: str, delimiter: str) -> list[Row]:
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    rows = []
    line_number = 1
    try:
        for cells in reader:
            if any(cell.strip() for cell in cells):
                rows.append(Row(line_number, cells))
            line_number = reader.line_num + 1
    except csv.Error as error:
        cause = f"invalid CSV ({error}). Close each quote, and double the quotes inside a cell."
        raise InvalidRowsError({line_number: cause}) from error
    return rows
