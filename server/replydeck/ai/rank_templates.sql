-- Ranks one company's shared templates against the OR of the search terms: BM25 over title and
-- body, plus the weight of each term in the category path. ts_rank is not used because it ignores
-- how rare a term is, so "order" would count as much as "warranty".
WITH library AS NOT MATERIALIZED (
    SELECT id, category_id, title, body, search_vector
    FROM templates
    WHERE company_id = :company_id AND scope = 'company' AND NOT deleted
),
-- max_idf is the weight of the rarest term: one that a single template has, or none.
library_size AS MATERIALIZED (
    SELECT template_count, least(ln((template_count + 1) / 1.5), :idf_cap) AS max_idf
    -- An empty library counts as one template, because max_idf must not be negative.
    FROM (SELECT CAST(greatest(count(*), 1) AS float) AS template_count FROM library) AS counts
),
terms AS MATERIALIZED (
    SELECT term_index, query
    FROM unnest(CAST(:terms AS tsquery[])) WITH ORDINALITY AS term(query, term_index)
),

-- One row for each term in each template. A term in the title counts twice.
postings AS MATERIALIZED (
    SELECT term_index, matches.*
    FROM terms, LATERAL (
        SELECT
            id,
            category_id,
            length(search_vector) AS template_length,
            CASE WHEN ts_filter(search_vector, '{a}') @@ query THEN 2 ELSE 1 END AS frequency
        FROM library
        WHERE search_vector @@ query
        OFFSET 0  -- Keeps the subquery from being flattened, so that each term uses the index.
    ) AS matches
),
term_weights AS MATERIALIZED (
    SELECT
        term_index,
        least(ln((template_count + 1) / (coalesce(match_count, 0) + 0.5)), max_idf) AS idf
    FROM terms
    CROSS JOIN library_size
    LEFT JOIN (
        SELECT term_index, count(*) AS match_count FROM postings GROUP BY term_index
    ) AS counts USING (term_index)
),
text_scores AS (
    SELECT
        id,
        category_id,
        sum(
            idf * frequency * (:k1 + 1) / (frequency + :k1 * (
                1 - :b + :b * template_length
                / (SELECT CAST(avg(template_length) AS float) FROM postings)
            ))
        ) AS score
    FROM postings JOIN term_weights USING (term_index)
    GROUP BY id, category_id
),

shared_categories AS MATERIALIZED (
    SELECT id, parent_id, search_vector
    FROM categories
    WHERE company_id = :company_id AND scope = 'company' AND NOT deleted
),
paths AS MATERIALIZED (
    SELECT
        category.id AS category_id,
        category.search_vector
            || coalesce(parent.search_vector, '')
            || coalesce(grandparent.search_vector, '') AS search_vector
    FROM shared_categories AS category
    LEFT JOIN shared_categories AS parent ON parent.id = category.parent_id
    LEFT JOIN shared_categories AS grandparent ON grandparent.id = parent.parent_id
),
path_scores AS MATERIALIZED (
    SELECT category_id, :path_weight * sum(idf) AS score
    FROM (
        SELECT
            category_id,
            ln(
                (SELECT CAST(count(*) AS float) + 1 FROM paths)
                / (count(*) OVER (PARTITION BY term_index) + 0.5)
            ) AS idf
        FROM terms JOIN paths ON search_vector @@ query
    ) AS path_matches
    GROUP BY category_id
),

-- A longer message and a larger library both give more matches by chance, so the threshold rises
-- with the message's total weight and with the weight of the rarest possible term.
threshold AS MATERIALIZED (
    SELECT :min_relevance * sqrt(sum(idf)) * max(max_idf) AS min_score
    FROM term_weights, library_size
),
candidates AS (
    SELECT id, category_id, max(score) AS score
    FROM (
        SELECT id, category_id, text_scores.score + coalesce(path_scores.score, 0) AS score
        FROM text_scores LEFT JOIN path_scores USING (category_id)
        UNION ALL
        -- Templates that match through their category path alone.
        SELECT members.id, category_id, score
        FROM path_scores, LATERAL (
            SELECT id FROM library
            WHERE library.category_id = path_scores.category_id
            LIMIT :source_count
        ) AS members
    ) AS scores
    WHERE score >= (SELECT min_score FROM threshold)
    GROUP BY id, category_id
),
sources AS (
    SELECT
        id,
        score * power(
            :repeat_discount,
            row_number() OVER (PARTITION BY category_id ORDER BY score DESC, id) - 1
        ) AS score
    FROM candidates
    ORDER BY score DESC, id
    LIMIT :source_count
)
SELECT id, title, body
FROM sources JOIN library USING (id)
ORDER BY score DESC, id
