"""Creates and updates a company's users from a CSV file, in one transaction."""

import unicodedata
from uuid import UUID

from replydeck.accounts.models import Company, Role, User
from replydeck.accounts.service import (
    AccountError,
    create_user,
    find_user_by_email,
    normalize_email,
)
from replydeck.cli import ImportCounts
from replydeck.csv_files import CsvFile, InvalidFileError, InvalidRowsError, Table
from replydeck.extensions import db
from replydeck.sync.events import notify_users

_EMAIL_COLUMNS = ["email", "e_mail", "email_address", "e_mail_address"]
_FIELDS_BY_COLUMN = {
    **dict.fromkeys(_EMAIL_COLUMNS, "email"),
    **dict.fromkeys(["name", "display_name", "displayname", "full_name"], "name"),
    **{field: field for field in ["first_name", "last_name", "role"]},
}


def read_user_table(file: CsvFile) -> Table:
    header = file.find_header(_EMAIL_COLUMNS)
    if header is None:
        raise InvalidFileError("The file has no header with the column `email`.")
    return file.read_table(header, _FIELDS_BY_COLUMN)


class UserImport:
    def __init__(self, company: Company) -> None:
        self.counts = ImportCounts()
        self.inactive_emails: list[str] = []
        self._company = company
        self._updated_user_ids: list[UUID] = []

    def apply_table(self, table: Table) -> None:
        """Apply every row without committing, or raise `InvalidRowsError`."""
        causes_by_line = {}
        lines_by_email: dict[str, int] = {}
        for row in table.rows:
            try:
                fields = table.get_fields(row)
                email = normalize_email(fields["email"])
                if not email:
                    raise ValueError("email is empty")
                if lines_by_email.setdefault(email, row.line_number) != row.line_number:
                    raise ValueError(f"{email!r} is also on line {lines_by_email[email]}")
                self._apply_row(email, _parse_name(fields), _parse_role(fields))
            except ValueError as error:
                causes_by_line[row.line_number] = str(error)
        if causes_by_line:
            raise InvalidRowsError(causes_by_line)

    def commit(self) -> None:
        db.session.commit()
        notify_users(self._updated_user_ids)

    def _apply_row(self, email: str, name: str, role: Role | None) -> None:
        user = find_user_by_email(email)
        if user is None:
            name = name or get_default_name(email)
            create_user(self._company, email, name, role or Role.MEMBER, commit=False)
            self.counts.created += 1
        elif user.company_id != self._company.id:
            raise AccountError(f"{email!r} belongs to the company {user.company.name!r}")
        else:
            self._update_user(user, name or user.display_name, role or user.role)

    def _update_user(self, user: User, name: str, role: Role) -> None:
        if not user.has_access:
            self.inactive_emails.append(user.email)
        if (name, role) == (user.display_name, user.role):
            self.counts.unchanged += 1
            return
        user.display_name, user.role = name, role
        self._updated_user_ids.append(user.id)
        self.counts.updated += 1


def get_default_name(email: str) -> str:
    return email.partition("@")[0]


def _parse_name(fields: dict[str, str]) -> str:
    joined_name = f"{fields.get('first_name', '')} {fields.get('last_name', '')}"
    words = fields.get("name", "").split() or joined_name.split()
    return unicodedata.normalize("NFC", " ".join(words))


def _parse_role(fields: dict[str, str]) -> Role | None:
    value = fields.get("role", "").strip().lower()
    if value and value not in list(Role):
        raise ValueError(f"role must be {' or '.join(Role)}, not {value!r}")
    return Role(value) if value else None
