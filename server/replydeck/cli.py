"""Options, error handling and output that the `flask` commands share."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import click
from flask.cli import AppGroup
from sqlalchemy import Text, cast, func, select
from sqlalchemy.exc import DBAPIError

from replydeck.accounts.models import Company
from replydeck.accounts.service import AccountError
from replydeck.csv_files import CsvFile, InvalidFileError, Table
from replydeck.extensions import db

company_option = click.option(
    "--company", "company_key", required=True, metavar="NAME_OR_ID", help="The company."
)
file_argument = click.argument(
    "path", metavar="FILE", type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
encoding_option = click.option(
    "--encoding", help="The file's encoding, unless it is UTF-8, UTF-16 or Windows-1252."
)
dry_run_option = click.option(
    "--dry-run", is_flag=True, help="Check the file and report the result, but save nothing."
)


class CommandGroup(AppGroup):
    """Reports the errors that an administrator can fix as a message, without a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except (AccountError, InvalidFileError) as error:
            raise click.ClickException(str(error)) from error
        except DBAPIError as error:
            raise click.ClickException(f"Database error: {error.orig}") from error


@dataclass
class ImportCounts:
    created: int = 0
    updated: int = 0
    unchanged: int = 0

    def __str__(self) -> str:
        return f"{self.created} created, {self.updated} updated, {self.unchanged} unchanged"


def find_companies(company_key: str) -> Sequence[Company]:
    """Return the companies whose id or name is `company_key`, ignoring case."""
    key = func.lower(company_key.strip())
    is_match = (cast(Company.id, Text) == key) | (func.lower(Company.name) == key)
    return db.session.scalars(select(Company).where(is_match)).all()


def get_company(company_key: str) -> Company:
    companies = find_companies(company_key)
    if len(companies) != 1:
        raise AccountError(
            f"{len(companies) or 'No'} companies match {company_key!r}. "
            "`flask accounts list-companies` shows their names and ids."
        )
    return companies[0]


def echo_table(header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    lines = [header, *([str(value) for value in row] for row in rows)]
    widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for line in lines:
        click.echo("  ".join(map(str.ljust, line, widths)).rstrip())


def echo_file_summary(file: CsvFile, table: Table) -> None:
    """Report how `file` was read, and each part of it that the import does not use."""
    click.echo(f"Rows read: {len(table.rows)} (encoding {file.encoding}).")
    if file.rows[0].line_number < table.header.line_number:
        click.echo(f"Ignored the text above the header on line {table.header.line_number}.")
    if ignored_columns := table.list_ignored_columns():
        click.echo(f"Ignored columns: {', '.join(map(repr, ignored_columns))}.")


def echo_import_result(result: str, dry_run: bool) -> None:
    click.echo(f"{result}\nThis was a dry run: nothing was saved." if dry_run else result)
