import sys
from pathlib import Path

import click

from replydeck.cli import (
    CommandGroup,
    company_option,
    dry_run_option,
    echo_file_summary,
    echo_import_result,
    encoding_option,
    file_argument,
    get_company,
)
from replydeck.csv_files import format_csv, read_csv_file
from replydeck.templates.exporter import build_export_rows
from replydeck.templates.import_rows import parse_rows
from replydeck.templates.importer import TemplateImport
from replydeck.templates.layouts import EXPORT_COLUMNS, read_template_table

template_commands = CommandGroup("templates", help="Import and export a company's shared library.")


@template_commands.command("import")
@company_option
@file_argument
@encoding_option
@dry_run_option
def import_templates(company_key: str, path: Path, encoding: str | None, dry_run: bool) -> None:
    """Import a CSV file with the columns title,body,category,shortcut,id.

    Only body is required. Exports of TextExpander, Chatwoot and LiveChat are also read. If any row
    is invalid, nothing is imported. Templates that the library already has are left unchanged.
    """
    file = read_csv_file(path, encoding)
    layout, table = read_template_table(file)
    parsed = parse_rows(layout, table)
    company_id = get_company(company_key).id
    click.echo(f"Layout: {layout.name}.")
    echo_file_summary(file, table)
    if line_numbers := parsed.private_line_numbers:
        click.echo(f"Skipped the private rows on these lines: {', '.join(map(str, line_numbers))}.")

    template_import = TemplateImport(company_id, parsed)
    with click.progressbar(
        length=template_import.change_count,
        label="Checking" if dry_run else "Importing",
        hidden=template_import.change_count == 0,
        show_pos=True,
        file=sys.stderr,
    ) as progress_bar:
        template_import.apply_changes(progress_bar.update)
    if not dry_run:
        template_import.commit()
    echo_import_result(
        f"Templates: {template_import.counts}. "
        f"Categories: {template_import.created_category_count} created.",
        dry_run,
    )


@template_commands.command("export")
@company_option
@click.argument("path", metavar="FILE", type=click.Path(dir_okay=False, allow_dash=True))
def export_templates(company_key: str, path: str) -> None:
    """Write the shared templates to a CSV file, or to standard output if FILE is -."""
    rows = build_export_rows(get_company(company_key).id)
    try:
        with click.open_file(path, "wb") as output:
            output.write(format_csv([EXPORT_COLUMNS, *rows]))
    except OSError as error:
        raise click.ClickException(f"Cannot write {path}: {error.strerror}.") from error
    click.echo(f"Templates exported: {len(rows)}.", err=True)
