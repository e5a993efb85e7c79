from uuid import UUID

from replydeck.extensions import db
from replydeck.templates.cells import (
    CATEGORY_SEPARATOR,
    SHORTCUT_SEPARATOR,
    escape_formula,
    join_items,
)
from replydeck.templates.shared_library import load_category_paths, load_templates


def build_export_rows(company_id: UUID) -> list[list[str]]:
    """Return the shared templates as rows of `EXPORT_COLUMNS`, in the order of their categories."""
    # A new transaction, so that categories and templates come from one snapshot.
    db.session.close()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    paths = load_category_paths(company_id)
    rows_by_category: dict[UUID | None, list[list[str]]] = {id_: [] for id_ in paths}
    for template in load_templates(company_id):
        if template.deleted:
            continue
        title, body, category_id, shortcut = template.content
        cells = [
            title,
            body,
            join_items(paths[category_id], CATEGORY_SEPARATOR),
            join_items([shortcut or ""], SHORTCUT_SEPARATOR),
            str(template.id),
        ]
        rows_by_category[category_id].append([escape_formula(cell) for cell in cells])
    return [row for rows in rows_by_category.values() for row in rows]
