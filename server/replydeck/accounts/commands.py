from collections import Counter
from datetime import UTC, datetime, time, timedelta
from pathlib import Path

import click
from sqlalchemy import func, select

from replydeck.accounts import service
from replydeck.accounts.models import Company, Role, User
from replydeck.accounts.service import AccountError
from replydeck.accounts.usage import count_ai_requests
from replydeck.accounts.user_import import UserImport, get_default_name, read_user_table
from replydeck.ai.models import AiRequestKind, AiRequestStatus
from replydeck.cli import (
    CommandGroup,
    company_option,
    dry_run_option,
    echo_file_summary,
    echo_import_result,
    echo_table,
    encoding_option,
    file_argument,
    find_companies,
    get_company,
)
from replydeck.clock import get_current_time
from replydeck.csv_files import read_csv_file
from replydeck.extensions import db

DEFAULT_USAGE_DAY_COUNT = 30

account_commands = CommandGroup("accounts", help="Manage companies and their users.")

_ROLE_TYPE = click.Choice([role.value for role in Role], case_sensitive=False)
_DATE_TYPE = click.DateTime(["%Y-%m-%d"])


def _get_user(email: str) -> User:
    user = service.find_user_by_email(email)
    if user is None:
        raise AccountError(f"No user has the email {email!r}.")
    return user


def _get_status(user: User) -> str:
    if user.deletion_requested_at:
        return "deletion requested"
    return "active" if user.active else "deactivated"


@account_commands.command("create-company")
@click.argument("name")
def create_company(name: str) -> None:
    """Create a company."""
    if find_companies(name):
        raise AccountError(f"A company with the name {name!r} already exists.")
    company = service.create_company(name)
    click.echo(f"Created the company {company.name} with the id {company.id}.")


@account_commands.command("list-companies")
def list_companies() -> None:
    """List all companies."""
    user_count = select(func.count()).where(User.company_id == Company.id, User.active)
    query = select(Company.id, Company.name, user_count.scalar_subquery(), Company.template_count)
    rows = db.session.execute(query.order_by(Company.name))
    echo_table(["id", "name", "active users", "templates"], rows)


@account_commands.command("add-user")
@company_option
@click.argument("email")
@click.option("--name", help="The display name.  [default: the email up to the @]")
@click.option("--role", type=_ROLE_TYPE, default=Role.MEMBER.value, show_default=True)
def add_user(company_key: str, email: str, name: str | None, role: str) -> None:
    """Add a user, who can then request a sign-in link."""
    company = get_company(company_key)
    user = service.create_user(company, email, name or get_default_name(email), Role(role))
    click.echo(f"Added {user.email} to {company.name} as a {user.role}.")


@account_commands.command("list-users")
@company_option
def list_users(company_key: str) -> None:
    """List a company's users."""
    company = get_company(company_key)
    query = select(User).where(User.company_id == company.id, User.erased_at.is_(None))
    users = db.session.scalars(query.order_by(User.email))
    rows = ([user.email, user.display_name, user.role, _get_status(user)] for user in users)
    echo_table(["email", "name", "role", "status"], rows)


@account_commands.command("set-role")
@click.argument("email")
@click.argument("role", type=_ROLE_TYPE)
def set_role(email: str, role: str) -> None:
    """Set a user's role. Only managers edit company templates."""
    user = _get_user(email)
    service.set_role(user, Role(role))
    click.echo(f"{user.email} is now a {user.role}.")


@account_commands.command("deactivate-user")
@click.argument("email")
def deactivate_user(email: str) -> None:
    """Block a user, and make their devices sign out and wipe their data."""
    user = _get_user(email)
    service.deactivate_user(user)
    click.echo(f"Deactivated {user.email}.")


@account_commands.command("reactivate-user")
@click.argument("email")
def reactivate_user(email: str) -> None:
    """Let a deactivated user sign in again."""
    user = _get_user(email)
    service.reactivate_user(user)
    click.echo(f"Reactivated {user.email}.")


@account_commands.command("revoke-sessions")
@click.argument("email")
def revoke_sessions(email: str) -> None:
    """End a user's sessions on all devices. They can sign in again."""
    user = _get_user(email)
    service.revoke_sessions(user)
    click.echo(f"Revoked the sessions and sign-in links of {user.email}.")


@account_commands.command("import-users")
@company_option
@file_argument
@encoding_option
@dry_run_option
def import_users(company_key: str, path: Path, encoding: str | None, dry_run: bool) -> None:
    """Add and update users from a CSV file with the columns email,name,role.

    Only email is required. If any row is invalid, nothing is imported.
    """
    file = read_csv_file(path, encoding)
    table = read_user_table(file)
    user_import = UserImport(get_company(company_key))
    echo_file_summary(file, table)
    user_import.apply_table(table)
    if not dry_run:
        user_import.commit()
    if user_import.inactive_emails:
        click.echo(f"Still deactivated: {', '.join(user_import.inactive_emails)}.")
    echo_import_result(f"Users: {user_import.counts}.", dry_run)


@account_commands.command("report-ai-usage")
@company_option
@click.option("--since", type=_DATE_TYPE, help="The first day.  [default: a period of 30 days]")
@click.option("--until", type=_DATE_TYPE, help="The last day.  [default: today]")
def report_ai_usage(company_key: str, since: datetime | None, until: datetime | None) -> None:
    """Count each user's AI requests by kind and outcome. Days are in UTC."""
    last_day = (until or get_current_time()).date()
    first_day = since.date() if since else last_day - timedelta(days=DEFAULT_USAGE_DAY_COUNT - 1)
    if first_day > last_day:
        raise click.UsageError(f"--since ({first_day}) is after --until ({last_day}).")
    counts = count_ai_requests(
        get_company(company_key).id,
        datetime.combine(first_day, time.min, UTC),
        datetime.combine(last_day, time.max, UTC),
    )
    counts["all users"] = sum(counts.values(), Counter())
    columns = [*AiRequestKind, "total", AiRequestStatus.FAILED, AiRequestStatus.REFUSED]
    click.echo(f"AI requests from {first_day} to {last_day} (UTC)")
    rows = ([email, *(row[column] for column in columns)] for email, row in counts.items())
    echo_table(["user", *columns], rows)
