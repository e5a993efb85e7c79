"""The rules that every draft meets before it reaches a user, whichever provider wrote it."""

import re

from replydeck.ai.emoji_limit import limit_emoji
from replydeck.ai.models import AiRequestKind
from replydeck.ai.placeholders import restore_placeholders
from replydeck.ai.provider import DraftRequest, TransientProviderError
from replydeck.templates.rules import MAX_BODY_LENGTH

MAX_DRAFT_COUNT = 3
REWRITE_KINDS = {AiRequestKind.IMPROVE, AiRequestKind.TRANSLATE}
TEMPLATE_BODY_KINDS = {AiRequestKind.TEMPLATE, AiRequestKind.IMPROVE}

# Captures a link without its scheme and without the punctuation of the enclosing sentence.
LINK_PATTERN = re.compile(r"(?:https?://|\b(?=www\.\w))([\w.~:/?#@!$&*+;=%-]*\w)", re.ASCII)


def select_drafts(candidates: list[str], request: DraftRequest) -> list[str]:
    """Return one to three distinct, valid drafts, or raise `TransientProviderError`."""
    cleaned = (_clean_draft(candidate, request) for candidate in candidates)
    drafts = list(dict.fromkeys(draft for draft in cleaned if draft))
    if not drafts:
        raise TransientProviderError(f"none of {len(candidates)} drafts passed validation")
    return drafts[:MAX_DRAFT_COUNT]


def _clean_draft(candidate: str, request: DraftRequest) -> str | None:
    """Return the draft as the user should see it, or None if it cannot be repaired."""
    is_rewrite = request.kind in REWRITE_KINDS
    draft = restore_placeholders(candidate, request.text) if is_rewrite else candidate
    if draft is None or not _has_valid_links(draft, request):
        return None

    if not request.keeps_source_emoji:
        draft = limit_emoji(draft, request.emoji_range)

    draft = draft.strip()
    if request.kind in TEMPLATE_BODY_KINDS and len(draft) > MAX_BODY_LENGTH:
        return None
    if draft and request.kind == AiRequestKind.TRANSLATE:
        # A translation replaces a selection, whose outer whitespace separates it from other text.
        return request.text.replace(request.text.strip(), draft, 1)
    return draft


def _has_valid_links(draft: str, request: DraftRequest) -> bool:
    """Check that `draft` invents no link and, if it is a rewrite, loses none."""
    bodies = (reference.body for reference in request.references)
    input_text = "\n".join([request.text, request.instruction or "", *bodies])
    if not _contains_links(input_text, source=draft):
        return False
    return request.kind not in REWRITE_KINDS or _contains_links(draft, source=request.text)


def _contains_links(text: str, source: str) -> bool:
    return all(link in text for link in LINK_PATTERN.findall(source))
