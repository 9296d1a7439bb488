from datetime import timedelta

import pytest

from reelcove.tasks import purge_expired_tombstones
from tests.support.builders import build_playlist, build_tombstone, get_ids


@pytest.fixture
def age_records(database, device):
    def age_records(days):
        parameters = [timedelta(days=days), device.user_id]
        database.execute("SET timezone = 'UTC'")
        database.execute(
            "UPDATE records SET changed_at = changed_at - %s WHERE user_id = %s", parameters
        )
        database.execute(
            "UPDATE users SET last_changed_at = last_changed_at - %s WHERE id = %s", parameters
        )

    return age_records


@pytest.mark.parametrize(("age_days", "expected_ids"), [(29, ["live", "deleted"]), (31, ["live"])])
def test_keeps_a_tombstone_for_30_days(device, age_records, age_days, expected_ids):
    device.push(build_playlist("live"), build_tombstone("deleted"))
    age_records(age_days)

    purge_expired_tombstones.delay()

    assert get_ids(device.pull_records()) == expected_ids


def test_reports_the_newest_purged_change(device, age_records):
    device.push(build_playlist("live"), build_tombstone("first"), build_tombstone("second"))
    age_records(31)
    cursor = device.pull().json["nextCursor"]

    purge_expired_tombstones.delay()

    page = device.pull().json
    assert (page["lastPurgedAt"], page["nextCursor"]) == (cursor, cursor)


def test_a_purge_frees_quota(app, device, age_records, monkeypatch):
    monkeypatch.setitem(app.config, "MAX_RECORDS_PER_USER", 1)
    device.push(build_tombstone("deleted"))
    age_records(31)

    purge_expired_tombstones.delay()

    assert device.push(build_playlist("new")).status_code == 200


def test_a_backup_deletion_clears_last_purged_at(device, age_records):
    device.push(build_tombstone())
    age_records(31)
    purge_expired_tombstones.delay()

    device.request("DELETE", "/sync/backup")

    assert device.pull().json["lastPurgedAt"] is None
