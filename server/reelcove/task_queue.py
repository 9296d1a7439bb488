"""The Celery application."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from reelcove.config import REDIS_TIMEOUTS

SCHEDULE_BY_TASK = {
    "reelcove.tasks.purge_expired_codes": crontab(minute="*/10"),
    "reelcove.tasks.purge_expired_sessions": crontab(hour=3, minute=0),
    "reelcove.tasks.purge_expired_tombstones": crontab(hour=3, minute=30),
}


def init_task_queue(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, include=["reelcove.tasks"])
    celery.conf.update(
        beat_schedule={
            task: {"task": task, "schedule": schedule}
            for task, schedule in SCHEDULE_BY_TASK.items()
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            **REDIS_TIMEOUTS,
        },
        broker_url=app.config["REDIS_URL"],
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery
