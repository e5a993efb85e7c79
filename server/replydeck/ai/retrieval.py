"""Finds the company templates that best match a customer's message."""

from dataclasses import dataclass
from importlib.resources import files
from uuid import UUID

from sqlalchemy import text

from replydeck.ai.query_terms import extract_query_terms
from replydeck.extensions import db

RANK_TEMPLATES = text(files("replydeck.ai").joinpath("rank_templates.sql").read_text("utf-8"))

SOURCE_COUNT = 3

RANKING_PARAMETERS = {
    "source_count": SOURCE_COUNT,
    # BM25's term saturation and length normalization.
    "k1": 1.2,
    "b": 0.5,
    # A word in the category path says more about the topic than a word in the body.
    "path_weight": 3.0,
    # Applied once for each better template of the same category, so that the sources cover a
    # second reading of the message before they repeat the first.
    "repeat_discount": 0.7,
    # The weight of a term in one of 10,000 templates. Rarer terms are mostly names and typos.
    "idf_cap": 8.8,
    # Raising this gives fewer sources to off-topic messages, and to vague ones.
    "min_relevance": 0.31,
}


@dataclass(frozen=True)
class TemplateMatch:
    id: UUID
    title: str
    body: str


def find_matching_templates(company_id: UUID, message: str) -> list[TemplateMatch]:
    """Return the best company templates for `message`, or none if there is no good match."""
    terms = extract_query_terms(message)
    if not terms:
        return []
    # The planner overestimates this query, and compiling it would take longer than running it.
    db.session.execute(text("SET LOCAL jit = off"))
    rows = db.session.execute(
        RANK_TEMPLATES, {"company_id": company_id, "terms": terms, **RANKING_PARAMETERS}
    )
    return [TemplateMatch(row.id, row.title, row.body) for row in rows]
