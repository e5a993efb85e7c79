"""Flask extensions that modules need at import time. `create_app` binds them."""

import enum
from datetime import datetime
from typing import Any

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 1, "socket_timeout": 1}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.Enum: Enum(enum.Enum, values_callable=lambda members: [m.value for m in members]),
        },
    )


db = SQLAlchemy(model_class=Base)
limiter = Limiter(get_remote_address)
