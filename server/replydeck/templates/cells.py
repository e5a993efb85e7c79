"""The escapes that an export applies to a cell and an import reverses."""

import re
from collections.abc import Iterable
from functools import lru_cache

CATEGORY_SEPARATOR = ">"
SHORTCUT_SEPARATOR = "|"

# Text that already starts with apostrophes gets one more, so that the escape is reversible.
_FORMULA_PATTERN = re.compile(r"'*(?:[\t\r]|\s*[=+\-@＝＋－＠])")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if _FORMULA_PATTERN.match(text) else text


def unescape_formula(cell: str) -> str:
    return cell.removeprefix("'") if _FORMULA_PATTERN.match(cell) else cell


def join_items(items: Iterable[str], separator: str) -> str:
    """Join `items`, with a backslash before each `separator` or backslash inside one."""
    escaped_items = (re.sub(rf"[\\{separator}]", r"\\\g<0>", item) for item in items)
    return f" {separator} ".join(escaped_items)


# Most rows repeat the category of another row.
@lru_cache(maxsize=1024)
def split_items(cell: str, separator: str) -> tuple[str, ...]:
    """Reverse `join_items`. Items are trimmed, and empty ones are dropped."""
    items = re.findall(rf"(?:\\[\\{separator}]|[^{separator}])+", cell)
    return tuple(
        re.sub(rf"\\([\\{separator}])", r"\1", item) for item in map(str.strip, items) if item
    )
