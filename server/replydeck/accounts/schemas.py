from typing import Self
from uuid import UUID

from replydeck.accounts.models import Role, User
from replydeck.schemas import ApiModel


class Account(ApiModel):
    user_id: UUID
    email: str
    display_name: str
    role: Role
    company_id: UUID
    company_name: str

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(
            user_id=user.id,
            email=user.email,
            display_name=user.display_name,
            role=user.role,
            company_id=user.company_id,
            company_name=user.company.name,
        )
