import pytest

from replydeck.accounts.models import EmojiRange
from replydeck.ai.emoji_limit import limit_emoji


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Order #123 © Acme™ 🙂", "Order #123 © Acme™"),
        ("🙂 Hello", "Hello"),
        ("Thanks 🙂 🎉 again", "Thanks again"),
        ("Thanks 🙂!", "Thanks!"),
        ("Merci 🙂 !", "Merci !"),
        ("Thanks🙂See you", "Thanks See you"),
        ("Hello 👋\n\n✅ Shipped", "Hello\n\nShipped"),
        ("From 👨‍👩‍👧 in 🇫🇷 👍🏽 ❤️ today", "From in today"),
        ("1️⃣ Open the app", "1 Open the app"),
    ],
)
def test_range_none_removes_emoji_and_collapses_the_spaces(text, expected):
    assert limit_emoji(text, EmojiRange.NONE) == expected


@pytest.mark.parametrize(
    "text", ["Paris ↔ Lyon ®", "  - indented  twice\n\n* 5 # 3", "क्\u200dष", "می\u200cخواهم"]
)
def test_text_without_emoji_is_unchanged(text):
    assert limit_emoji(text, EmojiRange.NONE) == text


@pytest.mark.parametrize(
    ("emoji_range", "expected"),
    [(EmojiRange.FEW, "😀"), (EmojiRange.SOME, "😀😁😂"), (EmojiRange.MANY, "😀😁😂😃😄😅")],
)
def test_each_range_keeps_the_first_emoji_up_to_its_cap(emoji_range, expected):
    assert limit_emoji("😀😁😂😃😄😅😆😇", emoji_range) == expected


def test_a_joined_sequence_counts_as_one_emoji():
    assert limit_emoji("© 👨‍👩‍👧 and 🙂", EmojiRange.FEW) == "© 👨‍👩‍👧 and"
