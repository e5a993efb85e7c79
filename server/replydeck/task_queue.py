"""Celery configuration. Tasks take ids as arguments and are safe to run twice."""

import ssl
from typing import Any

from celery import Celery, Task
from flask import Flask

from replydeck.accounts.tasks import erase_pending_users
from replydeck.auth.tasks import delete_expired_credentials
from replydeck.extensions import REDIS_TIMEOUT_OPTIONS
from replydeck.settings import Settings
from replydeck.sync.tasks import delete_expired_receipts

CLEANUP_INTERVAL_SECONDS = 3600


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    broker_url = settings.redis_url or "memory://"
    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=broker_url,
        # Without this, kombu verifies no certificate.
        broker_use_ssl={"ssl_cert_reqs": ssl.CERT_REQUIRED}
        if broker_url.startswith("rediss:")
        else None,
        broker_connection_max_retries=None,
        broker_transport_options={
            **REDIS_TIMEOUT_OPTIONS,
            "socket_timeout": 3,  # Longer than the worker's one-second blocking poll.
            "visibility_timeout": settings.task_recovery_seconds,
        },
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        worker_prefetch_multiplier=1,
        worker_cancel_long_running_tasks_on_connection_loss=False,
    )
    celery.set_default()
    celery.add_periodic_task(settings.task_recovery_seconds, erase_pending_users.s())
    celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_credentials.s())
    celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_receipts.s())
    app.extensions["celery"] = celery
