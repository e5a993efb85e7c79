"""Field rules of the library. tests/validation_cases.json holds the device to the same ones."""

import unicodedata
from collections.abc import Container
from itertools import count
from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints

from replydeck.schemas import ValidText

MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 4000
MAX_SHORTCUT_LENGTH = 32
MAX_CATEGORY_NAME_LENGTH = 40
MAX_CATEGORY_LEVEL = 3
MAX_CATEGORIES_PER_LIBRARY = 5000


def _normalize_shortcut(value: object) -> object:
    return (value.strip().lstrip("/") or None) if isinstance(value, str) else value


Title = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH),
    ValidText,
]
Body = Annotated[str, Field(min_length=1, max_length=MAX_BODY_LENGTH), ValidText]
Shortcut = Annotated[
    Annotated[str, Field(max_length=MAX_SHORTCUT_LENGTH, pattern=r"^\S*$"), ValidText] | None,
    BeforeValidator(_normalize_shortcut),
]
CategoryName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CATEGORY_NAME_LENGTH),
    ValidText,
]
SortIndex = Annotated[int, Field(ge=-(2**31), le=2**31 - 1)]


def get_name_key(name: str) -> str:
    """Return the form in which the names of sibling categories and of placeholders are compared."""
    return unicodedata.normalize("NFC", name).lower()


def _append_suffix(text: str, suffix: str, max_length: int) -> str:
    return text[: max_length - len(suffix)].rstrip() + suffix


def make_unique_name(name: str, sibling_name_keys: Container[str]) -> str:
    """Return `name`, with the lowest free number appended if a sibling has it."""
    candidate = name
    numbers = count(2)
    while get_name_key(candidate) in sibling_name_keys:
        candidate = _append_suffix(name, f" ({next(numbers)})", MAX_CATEGORY_NAME_LENGTH)
    return candidate


def make_conflicted_copy_title(title: str) -> str:
    return _append_suffix(title, " (conflicted copy)", MAX_TITLE_LENGTH)
