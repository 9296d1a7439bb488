def test_schedules_every_purge_job(app):
    celery = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert scheduled_names == {name for name in celery.tasks if "purge" in name}
