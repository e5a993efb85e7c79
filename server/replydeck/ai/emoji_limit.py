import re
from itertools import count

import emoji

from replydeck.accounts.models import EmojiRange

MAX_EMOJI_COUNT = {
    EmojiRange.NONE: 0,
    EmojiRange.FEW: 1,
    EmojiRange.SOME: 3,
    EmojiRange.MANY: 6,
}

# Unicode lists these as emoji, but without a variation selector they are ordinary typography.
TEXT_SYMBOLS = frozenset("©®™‼⁉↔↕↖↗↘↙↩↪▪▫◻◼")
KEYCAP = "\N{COMBINING ENCLOSING KEYCAP}"
REMOVAL_MARKER = "\0"
REMOVAL_PATTERN = re.compile(rf" *{REMOVAL_MARKER}[{REMOVAL_MARKER} ]*")


def limit_emoji(text: str, emoji_range: EmojiRange) -> str:
    """Keep the first emoji that `emoji_range` allows and remove the rest."""
    emoji_indexes = count()

    def replace_excess(sequence: str, _data: object) -> str:
        if sequence in TEXT_SYMBOLS or next(emoji_indexes) < MAX_EMOJI_COUNT[emoji_range]:
            return sequence
        # A keycap's digit carries meaning, as in a numbered step.
        return sequence[0] if sequence.endswith(KEYCAP) else REMOVAL_MARKER

    return REMOVAL_PATTERN.sub(_collapse_spaces, emoji.replace_emoji(text, replace_excess))


def _collapse_spaces(removal: re.Match[str]) -> str:
    """Return the spacing that replaces a run of removed emoji and its adjacent spaces."""
    previous = removal.string[removal.start() - 1 : removal.start()]
    following = removal.string[removal.end() : removal.end() + 1]
    if not previous.strip() or not following.strip():
        return ""
    return " " if removal[0].endswith(" ") or following.isalnum() else ""
