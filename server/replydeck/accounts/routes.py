import logging

from apiflask import APIBlueprint, EmptySchema
from kombu.exceptions import OperationalError as BrokerError

from replydeck.accounts.models import User
from replydeck.accounts.service import mark_user_for_deletion
from replydeck.accounts.tasks import erase_user
from replydeck.auth.sessions import get_current_user, token_auth
from replydeck.extensions import db

logger = logging.getLogger(__name__)

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/me/deletion")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204, description="The request is recorded.")
def request_deletion() -> str:
    """Sign the user out everywhere, block sign-in, and erase their personal data."""
    user_id = get_current_user().id
    mark_user_for_deletion(db.session.get_one(User, user_id))
    try:
        erase_user.delay(user_id)
    except BrokerError:
        # The request is committed, so `erase_pending_users` completes it later.
        logger.warning("erasure_not_queued")
    return ""
