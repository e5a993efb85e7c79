from apiflask import APIBlueprint
from flask import Response, request

from replydeck.auth.sessions import get_current_user, token_auth
from replydeck.schemas import MIN_TIMESTAMP
from replydeck.sync.pull import pull_changes
from replydeck.sync.push import push_changes
from replydeck.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

# Holds the maximum number of changes with the longest bodies, at 6 bytes for each character.
MAX_PUSH_BYTES = 16 * 1024 * 1024

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_PUSH_BYTES


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.input(PullQuery, location="query")
@blueprint.output(PullResponse)
def pull_records(query_data: PullQuery) -> Response:
    """Return one page of the records that changed after `since`, including tombstones."""
    page = pull_changes(get_current_user(), query_data.since or MIN_TIMESTAMP)
    return Response(page, mimetype="application/json")


@blueprint.post("")
@blueprint.auth_required(token_auth)
@blueprint.input(PushRequest)
@blueprint.output(PushResponse)
@blueprint.doc(responses={403: "`account_inactive`, or `forbidden` with a PushResponse as details"})
def push_records(json_data: PushRequest) -> PushResponse:
    """Apply a device's queued changes in order."""
    return push_changes(get_current_user(), json_data.changes)
