from datetime import timedelta

import pytest
from sqlalchemy import select, update

from replydeck.auth.links import create_sign_in_token
from replydeck.auth.models import SignInToken, UserSession
from replydeck.extensions import db
from replydeck.sync.models import ChangeReceipt


@pytest.mark.parametrize(
    "time_column", [SignInToken.expires_at, UserSession.expires_at, ChangeReceipt.created_at]
)
def test_scheduled_tasks_delete_only_expired_rows(app, member, manager, time_column):
    model = time_column.class_
    for actor in (member, manager):
        actor.create_template()
        with app.app_context():
            create_sign_in_token(actor.id)
    with app.app_context():
        last_year = {time_column: time_column - timedelta(days=365)}
        db.session.execute(update(model).where(model.user_id == member.id).values(last_year))
        db.session.commit()

    celery = app.extensions["celery"]
    for entry in celery.conf.beat_schedule.values():
        celery.tasks[entry["task"]].delay().get()

    with app.app_context():
        assert db.session.scalars(select(model.user_id)).all() == [manager.id]
