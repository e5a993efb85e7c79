"""Turns the rows of an import file into sync changes, and applies them in one transaction."""

import unicodedata
from collections import Counter
from collections.abc import Callable
from uuid import UUID, uuid4

from replydeck.cli import ImportCounts
from replydeck.clock import get_current_time
from replydeck.csv_files import InvalidFileError, InvalidRowsError
from replydeck.settings import get_settings
from replydeck.sync.changes import CategoryUpsert, TemplateUpsert
from replydeck.sync.models import RejectionCode
from replydeck.sync.writer import LibraryWriter
from replydeck.templates.import_rows import ParsedRows, TemplateRow
from replydeck.templates.models import Scope, TemplateSource
from replydeck.templates.rules import MAX_CATEGORIES_PER_LIBRARY, get_name_key
from replydeck.templates.shared_library import (
    CategoryPath,
    StoredTemplate,
    TemplateContent,
    load_categories,
    load_templates,
)

_CHUNK_SIZE = 2000


class _CategoryResolver:
    """Maps paths to category ids, and collects a change for each category that is missing."""

    def __init__(self, company_id: UUID) -> None:
        self.changes: list[CategoryUpsert] = []
        self._ids: dict[tuple[UUID | None, str | None], UUID] = {}
        self._last_sort_indexes: dict[UUID | None, int] = {}
        for category in load_categories(company_id):
            self._ids[category.parent_id, category.name_key] = category.id
            self._last_sort_indexes[category.parent_id] = category.sort_index

    def resolve_path(self, path: CategoryPath) -> UUID | None:
        category_id = None
        for name in path:
            key = (category_id, get_name_key(name))
            if key not in self._ids:
                self._ids[key] = self._add_category(category_id, name)
            category_id = self._ids[key]
        return category_id

    def _add_category(self, parent_id: UUID | None, name: str) -> UUID:
        if len(self._ids) >= MAX_CATEGORIES_PER_LIBRARY:
            raise InvalidFileError(
                f"The import would exceed the limit of {MAX_CATEGORIES_PER_LIBRARY} categories."
            )
        self._last_sort_indexes[parent_id] = self._last_sort_indexes.get(parent_id, -1) + 1
        change = CategoryUpsert(
            change_id=uuid4(),
            kind="category.upsert",
            id=uuid4(),
            base_updated_at=None,
            updated_at=get_current_time(),
            scope=Scope.COMPANY,
            parent_id=parent_id,
            name=name,
            sort_index=self._last_sort_indexes[parent_id],
        )
        self.changes.append(change)
        return change.id


class TemplateImport:
    """Plans the import on construction, from which on it holds the company's lock."""

    def __init__(self, company_id: UUID, parsed: ParsedRows) -> None:
        self.counts = ImportCounts()
        self._writer = LibraryWriter(company_id)
        self._categories = _CategoryResolver(company_id)
        self._causes_by_line = dict(parsed.causes_by_line)
        self._changes: list[tuple[int, TemplateUpsert]] = []
        # A column that the file lacks is neither compared nor overwritten.
        self._absent_fields = [
            name
            for name in TemplateContent._fields
            if name.removesuffix("_id") not in parsed.field_names
        ]
        self._plan_changes(parsed.rows, load_templates(company_id))
        self._raise_for_invalid_rows()
        self._check_template_limit()

    @property
    def change_count(self) -> int:
        return len(self._changes)

    @property
    def created_category_count(self) -> int:
        return len(self._categories.changes)

    def apply_changes(self, report_progress: Callable[[int], None]) -> None:
        """Write without committing. `report_progress` receives the size of each written chunk."""
        self._writer.apply_changes(self._categories.changes)
        for start in range(0, len(self._changes), _CHUNK_SIZE):
            line_numbers, changes = zip(*self._changes[start : start + _CHUNK_SIZE], strict=True)
            resolutions = self._writer.apply_changes(changes)
            for line_number, resolution in zip(line_numbers, resolutions, strict=True):
                if resolution.code is RejectionCode.SCOPE_MISMATCH:
                    self._causes_by_line[line_number] = "id belongs to a personal template"
                elif resolution.code:
                    self._causes_by_line[line_number] = f"rejected as {resolution.code}"
            report_progress(len(changes))
        self._raise_for_invalid_rows()

    def commit(self) -> None:
        self._writer.commit()

    def _plan_changes(self, rows: list[TemplateRow], templates: list[StoredTemplate]) -> None:
        templates_by_id = {template.id: template for template in templates}
        lines_by_id = {row.id: row.line_number for row in reversed(rows) if row.id}
        # Each of these templates accounts for one row without an id that has the same content.
        unmatched_counts = Counter(
            self._get_content_key(template.content)
            for template in templates
            if not template.deleted and template.id not in lines_by_id
        )
        for row in rows:
            category_id = self._categories.resolve_path(row.category)
            content = TemplateContent(row.get_title(), row.body, category_id, row.shortcut)
            if row.id is None and unmatched_counts[key := self._get_content_key(content)]:
                unmatched_counts[key] -= 1
                self.counts.unchanged += 1
            elif row.id and lines_by_id[row.id] != row.line_number:
                self._causes_by_line[row.line_number] = (
                    f"id is also on line {lines_by_id[row.id]}. Leave it empty for a new template"
                )
            else:
                self._plan_upsert(row, content, templates_by_id.get(row.id) if row.id else None)

    def _plan_upsert(
        self, row: TemplateRow, content: TemplateContent, stored: StoredTemplate | None
    ) -> None:
        if stored is None or stored.deleted:
            self.counts.created += 1
        else:
            stored_values = {name: getattr(stored.content, name) for name in self._absent_fields}
            content = content._replace(**stored_values)
            if content == stored.content:
                self.counts.unchanged += 1
                return
            self.counts.updated += 1
        change = TemplateUpsert(
            change_id=uuid4(),
            kind="template.upsert",
            id=row.id or uuid4(),
            base_updated_at=stored.updated_at if stored else None,
            updated_at=get_current_time(),
            scope=Scope.COMPANY,
            source=stored.source if stored else TemplateSource.MANUAL,
            **content._asdict(),
        )
        self._changes.append((row.line_number, change))

    def _get_content_key(self, content: TemplateContent) -> tuple[object, ...]:
        return tuple(
            unicodedata.normalize("NFC", value) if isinstance(value, str) else value
            for name, value in zip(content._fields, content, strict=True)
            if name not in self._absent_fields
        )

    def _raise_for_invalid_rows(self) -> None:
        if self._causes_by_line:
            raise InvalidRowsError(self._causes_by_line)

    def _check_template_limit(self) -> None:
        limit = get_settings().max_templates_per_company
        total_count = self._writer.company.template_count + self.counts.created
        if self.counts.created and total_count > limit:
            raise InvalidFileError(
                f"The company would have {total_count} templates, "
                f"and MAX_TEMPLATES_PER_COMPANY is {limit}."
            )
