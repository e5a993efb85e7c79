from typing import Annotated

from pydantic import Field, StringConstraints

from replydeck.accounts.schemas import Account
from replydeck.schemas import ApiModel, Timestamp, ValidText


class LinkRequest(ApiModel):
    email: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=254, pattern="@"), ValidText
    ]


class VerifyRequest(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=256), ValidText]


class VerifyResponse(ApiModel):
    session_token: str
    expires_at: Timestamp
    account: Account
