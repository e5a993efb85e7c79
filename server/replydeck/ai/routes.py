from dataclasses import replace

from apiflask import APIBlueprint
from flask import request

from replydeck.ai.audio import MAX_UPLOAD_BYTES, store_audio
from replydeck.ai.models import AiRequestKind
from replydeck.ai.provider import DraftRequest, Reference
from replydeck.ai.request_log import record_ai_request
from replydeck.ai.retrieval import find_matching_templates
from replydeck.ai.schemas import (
    DraftsResponse,
    GenerateRequest,
    ReplyRequest,
    ReplyResponse,
    ReplySource,
    TranscribeRequest,
    TranscribeResponse,
    TranslateRequest,
)
from replydeck.ai.service import generate_drafts, transcribe_audio
from replydeck.auth.sessions import get_current_user, token_auth
from replydeck.extensions import limiter
from replydeck.settings import get_settings

blueprint = APIBlueprint("ai", __name__, url_prefix="/ai")
blueprint.after_request(record_ai_request)

_limit_by_user = limiter.shared_limit(
    lambda: get_settings().ai.rate_limit, scope="ai", key_func=lambda: str(get_current_user().id)
)

_document_errors = blueprint.doc(
    responses={
        422: "`ai_refused`",
        429: "`rate_limited`",
        502: "`ai_failed`",
        503: "`ai_not_configured` or `service_unavailable`",
        504: "`ai_failed`",
    }
)


@blueprint.before_request
def raise_upload_limit() -> None:
    if request.endpoint == "ai.transcribe_recording":
        request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/reply")
@blueprint.auth_required(token_auth)
@_limit_by_user
@blueprint.input(ReplyRequest)
@blueprint.output(ReplyResponse)
@_document_errors
def generate_reply(json_data: ReplyRequest) -> ReplyResponse:
    """Draft replies to a message, with the best matching company templates as reference."""
    matches = find_matching_templates(get_current_user().company_id, json_data.text)
    draft_request = replace(
        _build_draft_request(AiRequestKind.REPLY, json_data),
        instruction=json_data.instruction,
        references=tuple(Reference(match.title, match.body) for match in matches),
    )
    return ReplyResponse(
        drafts=generate_drafts(draft_request),
        sources=[ReplySource.model_validate(match) for match in matches],
    )


@blueprint.post("/template")
@blueprint.auth_required(token_auth)
@_limit_by_user
@blueprint.input(GenerateRequest)
@blueprint.output(DraftsResponse)
@_document_errors
def generate_template(json_data: GenerateRequest) -> DraftsResponse:
    """Draft template bodies from a description of their purpose."""
    return _generate_response(AiRequestKind.TEMPLATE, json_data)


@blueprint.post("/improve")
@blueprint.auth_required(token_auth)
@_limit_by_user
@blueprint.input(GenerateRequest)
@blueprint.output(DraftsResponse)
@_document_errors
def improve_text(json_data: GenerateRequest) -> DraftsResponse:
    """Rewrite a template body, keeping its placeholders and links."""
    return _generate_response(AiRequestKind.IMPROVE, json_data)


@blueprint.post("/translate")
@blueprint.auth_required(token_auth)
@_limit_by_user
@blueprint.input(TranslateRequest)
@blueprint.output(DraftsResponse)
@_document_errors
def translate_text(json_data: TranslateRequest) -> DraftsResponse:
    """Translate text, keeping its placeholders and links."""
    return _generate_response(AiRequestKind.TRANSLATE, json_data)


@blueprint.post("/transcribe")
@blueprint.auth_required(token_auth)
@_limit_by_user
@blueprint.input(TranscribeRequest, location="files")
@blueprint.output(TranscribeResponse)
@_document_errors
def transcribe_recording(files_data: TranscribeRequest) -> TranscribeResponse:
    """Transcribe an `.m4a`, `.mp4` or `.wav` recording of up to 60 seconds."""
    with store_audio(files_data.audio) as audio_path:
        return TranscribeResponse(text=transcribe_audio(audio_path))


def _build_draft_request(kind: AiRequestKind, body: GenerateRequest) -> DraftRequest:
    return DraftRequest(kind, body.text, body.tone, body.language, body.emoji_range)


def _generate_response(kind: AiRequestKind, body: GenerateRequest) -> DraftsResponse:
    return DraftsResponse(drafts=generate_drafts(_build_draft_request(kind, body)))
