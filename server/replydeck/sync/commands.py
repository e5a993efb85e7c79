import click
from flask.cli import AppGroup
from sqlalchemy import func, update

from replydeck.accounts.models import Company
from replydeck.auth.sessions import delete_all_credentials
from replydeck.extensions import db
from replydeck.sync.events import notify_sessions

sync_commands = AppGroup("sync", help="Maintain the state that devices sync with.")


@sync_commands.command("reset")
@click.confirmation_option(prompt="Sign out every user and make all devices sync in full?")
def reset_sync() -> None:
    """Rotate every sync epoch and revoke all sessions. Run this after a database restore.

    A restore brings back revoked sessions, and leaves devices with records and cursors that the
    database no longer has. Devices keep their pending changes.
    """
    company_ids = db.session.scalars(
        update(Company).values(sync_epoch=func.gen_random_uuid()).returning(Company.id)
    ).all()
    session_ids = delete_all_credentials()
    db.session.commit()
    notify_sessions(session_ids)
    click.echo(f"Revoked all sessions. Companies with a new sync epoch: {len(company_ids)}.")
