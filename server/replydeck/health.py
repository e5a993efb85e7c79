from apiflask import APIBlueprint
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import ProgrammingError

from replydeck.accounts.models import Company
from replydeck.errors import ApiError
from replydeck.extensions import REDIS_TIMEOUT_OPTIONS, db
from replydeck.settings import get_settings

blueprint = APIBlueprint("health", __name__, url_prefix="/health", enable_openapi=False)


@blueprint.get("/live")
def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def check_readiness() -> dict[str, str]:
    """Fails without PostgreSQL. Without Redis the process is degraded, since sync still works."""
    try:
        db.session.execute(select(Company.id).limit(1))
    except ProgrammingError as error:
        message = "The database has no schema. Run `flask db upgrade`."
        raise ApiError(503, "service_unavailable", message) from error
    db.session.close()
    if redis_url := get_settings().redis_url:
        try:
            with Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
                redis.ping()
        except RedisError:
            return {"status": "degraded", "message": "Redis is unavailable."}
    return {"status": "ok"}
