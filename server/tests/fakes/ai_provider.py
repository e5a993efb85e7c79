"""An `AiProvider` with canned output, for tests and the development server."""

import re
import time
import wave
from array import array
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from replydeck.accounts.models import Tone
from replydeck.ai.models import AiRequestKind
from replydeck.ai.provider import (
    SOURCE_LANGUAGE,
    Deadline,
    DraftRequest,
    ProviderRefusalError,
    ProviderTimeoutError,
)

FakeMode = Literal["normal", "slow", "refusal"]

TRANSCRIPT = "See you tomorrow"
# About -50 dBFS in 16-bit samples.
SILENCE_PEAK = 100


@dataclass(frozen=True)
class Phrasebook:
    common_words: set[str]
    openings: dict[Tone, str]
    replies: tuple[str, ...]
    templates: tuple[str, ...]
    closing: str
    translation_label: str


PHRASEBOOKS = {
    "en": Phrasebook(
        common_words={"hello", "the", "my", "is", "where", "thanks", "order"},
        openings={
            Tone.NEUTRAL: "Hello, thanks for your message.",
            Tone.FORMAL: "Dear customer, thank you for contacting us.",
            Tone.FRIENDLY: "Hi there, great to hear from you!",
            Tone.CONCISE: "Thanks.",
            Tone.APOLOGETIC: "Hello, we are sorry for the trouble.",
        },
        replies=(
            "I am looking into this and will keep you updated. 🙂",
            "Could you send me your order number so that I can check?",
            "Let me check the details with our team. 👍",
        ),
        templates=(
            "Here is an update on order {{order number}}: {{update}} 📦",
            "We have received your request about {{topic}} and will reply by {{day|tomorrow}}.",
            "My name is {{me.name}}, and I will help you with {{topic}}. 🙂",
        ),
        closing="Let us know if you need anything else.",
        translation_label="Translation:",
    ),
    "fr": Phrasebook(
        common_words={"bonjour", "je", "ma", "mon", "est", "où", "merci", "commande"},
        openings={
            Tone.NEUTRAL: "Bonjour, merci pour votre message.",
            Tone.FORMAL: "Bonjour, nous vous remercions de nous avoir contactés.",
            Tone.FRIENDLY: "Bonjour, quel plaisir de vous lire !",
            Tone.CONCISE: "Merci.",
            Tone.APOLOGETIC: "Bonjour, nous sommes désolés pour ce désagrément.",
        },
        replies=(
            "Je vérifie cela et je vous tiens au courant. 🙂",
            "Pourriez-vous m'indiquer votre numéro de commande ?",
            "Je fais le point avec notre équipe. 👍",
        ),
        templates=(
            "Voici des nouvelles de la commande {{numéro}} : {{nouvelles}} 📦",
            "Nous avons reçu votre demande sur {{sujet}} et répondrons {{jour|demain}}.",
        ),
        closing="Nous restons à votre disposition.",
        translation_label="Traduction :",
    ),
    "de": Phrasebook(
        common_words={"hallo", "ich", "meine", "mein", "ist", "wo", "danke", "bestellung"},
        openings={
            Tone.NEUTRAL: "Guten Tag, danke für Ihre Nachricht.",
            Tone.FORMAL: "Sehr geehrte Damen und Herren, vielen Dank für Ihre Anfrage.",
            Tone.FRIENDLY: "Hallo, schön, von Ihnen zu hören!",
            Tone.CONCISE: "Danke.",
            Tone.APOLOGETIC: "Guten Tag, bitte entschuldigen Sie die Umstände.",
        },
        replies=(
            "Ich prüfe das und halte Sie auf dem Laufenden. 🙂",
            "Könnten Sie mir Ihre Bestellnummer nennen?",
            "Ich kläre die Einzelheiten mit unserem Team. 👍",
        ),
        templates=(
            "Es gibt Neues zur Bestellung {{Bestellnummer}}: {{Neuigkeit}} 📦",
            "Wir haben Ihre Anfrage zu {{Thema}} erhalten und antworten bis {{Tag|morgen}}.",
        ),
        closing="Melden Sie sich gern bei weiteren Fragen.",
        translation_label="Übersetzung:",
    ),
    "es": Phrasebook(
        common_words={"hola", "mi", "está", "dónde", "gracias", "pedido"},
        openings={
            Tone.NEUTRAL: "Hola, gracias por su mensaje.",
            Tone.FORMAL: "Estimado cliente, le agradecemos que nos haya escrito.",
            Tone.FRIENDLY: "¡Hola, qué alegría saber de usted!",
            Tone.CONCISE: "Gracias.",
            Tone.APOLOGETIC: "Hola, lamentamos las molestias.",
        },
        replies=(
            "Lo estoy revisando y le mantendré al tanto. 🙂",
            "¿Podría indicarme su número de pedido?",
            "Voy a consultar los detalles con nuestro equipo. 👍",
        ),
        templates=(
            "Tenemos novedades del pedido {{número}}: {{novedad}} 📦",
            "Hemos recibido su consulta sobre {{tema}} y responderemos {{día|mañana}}.",
        ),
        closing="Quedamos a su disposición.",
        translation_label="Traducción:",
    ),
}


class FakeAiProvider:
    """Ignores the emoji range, as a real model may, so that the server's limit is exercised."""

    def __init__(self) -> None:
        self.mode: FakeMode = "normal"
        self.requests: list[DraftRequest] = []
        self.audio_paths: list[Path] = []

    def generate_drafts(self, request: DraftRequest, deadline: Deadline) -> list[str]:
        self.requests.append(request)
        self._apply_mode(deadline)
        language = _resolve_language(request)
        if language in PHRASEBOOKS:
            return _build_drafts(request, PHRASEBOOKS[language])
        return [f"[{language}] {draft}" for draft in _build_drafts(request, PHRASEBOOKS["en"])]

    def transcribe_audio(self, audio_path: Path, deadline: Deadline) -> str:
        self.audio_paths.append(audio_path)
        self._apply_mode(deadline)
        return "" if _is_silent_wav(audio_path) else TRANSCRIPT

    def _apply_mode(self, deadline: Deadline) -> None:
        if self.mode == "refusal":
            raise ProviderRefusalError("fake provider is in refusal mode")
        if self.mode == "slow":
            time.sleep(deadline.remaining_seconds)
            raise ProviderTimeoutError("fake provider is in slow mode")


def _resolve_language(request: DraftRequest) -> str:
    if request.language != SOURCE_LANGUAGE:
        return request.language.partition("-")[0]
    words = set(re.findall(r"\w+", request.text.lower()))
    return max(PHRASEBOOKS, key=lambda language: len(words & PHRASEBOOKS[language].common_words))


def _build_drafts(request: DraftRequest, phrasebook: Phrasebook) -> list[str]:
    opening = phrasebook.openings[request.tone]
    if request.kind == AiRequestKind.TRANSLATE:
        return [f"{phrasebook.translation_label} {request.text}"]
    if request.kind == AiRequestKind.IMPROVE:
        return [f"{opening} {request.text}", f"{request.text} {phrasebook.closing}"]
    bodies = phrasebook.replies if request.kind == AiRequestKind.REPLY else phrasebook.templates
    return [f"{opening} {body}" for body in bodies]


def _is_silent_wav(audio_path: Path) -> bool:
    if audio_path.suffix != ".wav":
        return False
    with wave.open(str(audio_path)) as recording:
        samples = array("h", recording.readframes(recording.getnframes()))
    return max(map(abs, samples), default=0) < SILENCE_PEAK
