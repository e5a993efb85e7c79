"""Turns a message in any language into PostgreSQL text search terms.

Templates are indexed without stemming, because a library mixes languages and a template does not
name its own. The message is stemmed instead, and each stem is searched as a prefix.
"""

from sqlalchemy import text

from replydeck.extensions import db

# Each term costs one index scan.
MAX_TERM_COUNT = 32
# A shorter prefix matches unrelated words ("car" and "card").
MIN_PREFIX_LENGTH = 4
# Truncation stands in for stemming in the languages that have no dictionary here.
MAX_PREFIX_LENGTH = 6

# PostgreSQL's dictionaries that have a stop word list. The first is the default.
DICTIONARIES = [
    f"{language}_stem"
    for language in (
        "english",
        "french",
        "german",
        "spanish",
        "portuguese",
        "italian",
        "dutch",
        "swedish",
        "danish",
        "norwegian",
        "finnish",
        "hungarian",
        "russian",
        "turkish",
    )
]

# ts_lexize returns an empty array for a stop word. The message's language is taken to be the one
# with the most stop words in it. Repeated and long words come first, as the most informative.
SELECT_CONTENT_WORDS = text("""
    WITH words AS (
        SELECT lexeme AS word, cardinality(positions) AS frequency
        FROM unnest(to_tsvector('simple', :message))
    ),
    language AS (
        SELECT dictionary
        FROM unnest(CAST(:dictionaries AS regdictionary[])) WITH ORDINALITY AS d(dictionary, rank)
        ORDER BY (SELECT count(*) FROM words WHERE ts_lexize(dictionary, word) = '{}') DESC, rank
        LIMIT 1
    )
    SELECT lexeme, (ts_lexize(dictionary, lexeme))[1] AS stem
    FROM language, words, unnest(tsvector_to_array(to_search_vector(word))) AS lexeme
    WHERE ts_lexize(dictionary, word) <> '{}'
        AND ts_lexize(dictionary, lexeme) <> '{}'
        AND lexeme !~ '^([a-z]|[0-9+]+)$'
    GROUP BY dictionary, lexeme
    ORDER BY sum(frequency) DESC, length(lexeme) DESC, lexeme
""")


def extract_query_terms(message: str) -> list[str]:
    """Return one `tsquery` string for each distinct content word of `message`."""
    words = db.session.execute(
        SELECT_CONTENT_WORDS, {"message": message, "dictionaries": DICTIONARIES}
    )
    terms = dict.fromkeys(_build_term(lexeme, stem) for lexeme, stem in words)
    return list(terms)[:MAX_TERM_COUNT]


def _build_term(lexeme: str, stem: str) -> str:
    # A stem is not always a prefix of its word: "delivery" stems to "deliveri".
    prefix = stem[:MAX_PREFIX_LENGTH]
    while not lexeme.startswith(prefix):
        prefix = prefix[:-1]
    if len(prefix) >= MIN_PREFIX_LENGTH:
        return f"{_quote_lexeme(prefix)}:*"
    return f"{_quote_lexeme(lexeme)} | {_quote_lexeme(stem)}"


def _quote_lexeme(lexeme: str) -> str:
    escaped = lexeme.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped}'"
