"""The `{{name}}` and `{{name|default}}` syntax of fill-in fields."""

import re

from replydeck.templates.rules import get_name_key

# `re` has no class for the combining marks of scripts such as Devanagari, so a name may continue
# with any non-ASCII character.
PLACEHOLDER_PATTERN = re.compile(
    r"\{\{ *(?P<name>[^\W\d_][\w .\x80-\U0010ffff-]{0,39}?) *(?:\|[^{}\r\n]*)?\}\}"
)


def restore_placeholders(draft: str, source: str) -> str | None:
    """Return `draft` with each placeholder written exactly as in `source`.

    Models tend to translate a default or capitalize a name, which this reverts. Returns None if
    `draft` lost, renamed or added a placeholder.
    """
    originals = _group_by_name(source)
    if _group_by_name(draft).keys() != originals.keys():
        return None

    def get_original(match: re.Match[str]) -> str:
        variants = originals[get_name_key(match["name"])]
        return match[0] if match[0] in variants else variants[0]

    return PLACEHOLDER_PATTERN.sub(get_original, draft)


def _group_by_name(text: str) -> dict[str, list[str]]:
    placeholders: dict[str, list[str]] = {}
    for match in PLACEHOLDER_PATTERN.finditer(text):
        placeholders.setdefault(get_name_key(match["name"]), []).append(match[0])
    return placeholders
