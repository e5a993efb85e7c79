from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BaseModel, Field, field_validator

from replydeck.accounts.models import EmojiRange, Tone
from replydeck.ai.drafts import MAX_DRAFT_COUNT
from replydeck.ai.provider import SOURCE_LANGUAGE
from replydeck.schemas import ApiModel, LanguageTag, ValidText

MAX_TEXT_LENGTH = 4000
MAX_INSTRUCTION_LENGTH = 500


class GenerateRequest(ApiModel):
    text: Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), ValidText]
    tone: Tone
    language: LanguageTag = Field(description="A language tag, or `auto` for that of `text`.")
    emoji_range: EmojiRange


class ReplyRequest(GenerateRequest):
    instruction: Annotated[str, Field(max_length=MAX_INSTRUCTION_LENGTH), ValidText] | None = None

    @field_validator("instruction", mode="before")
    @classmethod
    def ignore_blank_instruction(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value


class TranslateRequest(GenerateRequest):
    language: LanguageTag = Field(description="The target language's tag. `auto` is rejected.")

    @field_validator("language")
    @classmethod
    def require_target_language(cls, language: str) -> str:
        if language == SOURCE_LANGUAGE:
            raise ValueError(f'must name a target language, not "{SOURCE_LANGUAGE}"')
        return language


class DraftsResponse(ApiModel):
    drafts: list[str] = Field(min_length=1, max_length=MAX_DRAFT_COUNT)


class ReplySource(ApiModel):
    id: UUID
    title: str


class ReplyResponse(DraftsResponse):
    sources: list[ReplySource] = Field(description="The company templates sent as reference.")


class TranscribeRequest(BaseModel):
    audio: UploadFile


class TranscribeResponse(ApiModel):
    text: str = Field(description="Empty if the recording contains no speech.")
