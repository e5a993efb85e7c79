import pytest

from replydeck.accounts.models import EmojiRange
from replydeck.ai.drafts import select_drafts
from replydeck.ai.models import AiRequestKind
from replydeck.ai.provider import Reference, TransientProviderError
from tests.ai.builders import build_draft_request

for_each_rewrite = pytest.mark.parametrize("kind", [AiRequestKind.IMPROVE, AiRequestKind.TRANSLATE])


def test_at_most_three_drafts_are_kept():
    assert select_drafts(["a", "b", "c", "d"], build_draft_request()) == ["a", "b", "c"]


def test_drafts_that_are_blank_or_equal_after_cleaning_are_dropped():
    request = build_draft_request(emoji_range=EmojiRange.NONE)
    assert select_drafts([" ", "🙂", "Hi 🙂", "Hi\n"], request) == ["Hi"]


def test_no_valid_draft_is_a_transient_error():
    with pytest.raises(TransientProviderError):
        select_drafts([""], build_draft_request())


def test_a_translation_keeps_more_emoji_than_the_cap():
    request = build_draft_request(kind=AiRequestKind.TRANSLATE, text="Yes " + "🎉" * 9)
    assert select_drafts(["Oui " + "🎉" * 9], request) == ["Oui " + "🎉" * 9]


@pytest.mark.parametrize(
    ("emoji_range", "expected"), [(EmojiRange.NONE, "Oui"), (EmojiRange.FEW, "Oui 🎉")]
)
def test_a_narrower_range_applies_to_a_translation(emoji_range, expected):
    request = build_draft_request(kind=AiRequestKind.TRANSLATE, emoji_range=emoji_range)
    assert select_drafts(["Oui 🎉🎉"], request) == [expected]


def test_a_translation_has_the_outer_whitespace_of_its_source():
    request = build_draft_request(kind=AiRequestKind.TRANSLATE, text=" Hello.\n\n")
    assert select_drafts(["Bonjour. "], request) == [" Bonjour.\n\n"]


def test_a_template_draft_too_long_to_save_is_dropped():
    request = build_draft_request(kind=AiRequestKind.TEMPLATE)
    assert select_drafts(["a" * 4001, "b" * 4000], request) == ["b" * 4000]


@for_each_rewrite
@pytest.mark.parametrize(
    "invalid_draft", ["Salut", "Salut {{nom}}", "Salut {name}", "Salut {{name}} {{ville}}"]
)
def test_a_rewrite_that_changes_the_set_of_placeholders_is_dropped(kind, invalid_draft):
    request = build_draft_request(kind=kind, text="Hi {{name}}")
    assert select_drafts([invalid_draft, "Salut {{name}}"], request) == ["Salut {{name}}"]


@for_each_rewrite
def test_a_translated_default_is_restored(kind):
    request = build_draft_request(kind=kind, text="By {{day|Monday}}")
    assert select_drafts(["Avant {{ day |lundi}}"], request) == ["Avant {{day|Monday}}"]


def test_a_capitalized_placeholder_name_is_restored():
    request = build_draft_request(kind=AiRequestKind.TRANSLATE, text="Hi {{name}}")
    assert select_drafts(["Hallo {{Name}}"], request) == ["Hallo {{name}}"]


def test_a_placeholder_name_may_contain_combining_marks():
    request = build_draft_request(kind=AiRequestKind.TRANSLATE, text="नमस्ते {{नाम}}")
    assert select_drafts(["Hi Sam", "Hi {{नाम}}"], request) == ["Hi {{नाम}}"]


def test_other_uses_of_braces_may_be_translated():
    request = build_draft_request(kind=AiRequestKind.TRANSLATE, text="{yes} {{1 day}}")
    assert select_drafts(["{oui} {{1 jour}}"], request) == ["{oui} {{1 jour}}"]


@pytest.mark.parametrize("link", ["https://shop.example/track", "www.shop.example"])
def test_a_draft_with_an_invented_link_is_dropped(link):
    assert select_drafts([f"See {link}", "Hello"], build_draft_request()) == ["Hello"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": "Is shop.example/returns broken?"},
        {"instruction": "link to https://shop.example/returns"},
        {"references": (Reference("Returns", "Start at (https://shop.example/returns)!"),)},
    ],
)
def test_a_draft_may_repeat_a_link_from_its_input(overrides):
    drafts = ["Please use https://shop.example/returns."]
    assert select_drafts(drafts, build_draft_request(**overrides)) == drafts


@for_each_rewrite
def test_a_rewrite_that_loses_a_link_is_dropped(kind):
    request = build_draft_request(kind=kind, text="See https://shop.example/a?b=1.")
    valid_draft = "请看https://shop.example/a?b=1。"
    assert select_drafts(["请看网站。", valid_draft], request) == [valid_draft]


@pytest.mark.parametrize(
    ("text", "translation"),
    [("Awww...thanks", "Oh, merci"), ("www.shop.example,thanks", "www.shop.example, merci")],
)
def test_a_word_is_not_mistaken_for_part_of_a_link(text, translation):
    request = build_draft_request(kind=AiRequestKind.TRANSLATE, text=text)
    assert select_drafts([translation], request) == [translation]
