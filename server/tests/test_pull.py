from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from reelcove.extensions import db
from reelcove.sync.pull import pull_records
from tests.support.builders import EARLIER, LATER, build_playlist, build_playlists, get_ids


def test_a_new_user_has_an_empty_backup(device):
    page = device.pull().json

    assert (page["records"], page["hasMore"], page["lastPurgedAt"]) == ([], False, None)
    assert page["nextCursor"] == "1970-01-01T00:00:00.000000Z"


def test_delivers_an_old_offline_edit_after_the_cursor(device):
    device.push(build_playlist("online", LATER))
    cursor = device.pull().json["nextCursor"]

    device.push(build_playlist("offline", EARLIER))

    assert get_ids(device.pull_records(since=cursor)) == ["offline"]


def test_orders_records_by_their_last_change(device):
    device.push(build_playlist("b"), build_playlist("c"), build_playlist("a"))

    device.push(build_playlist("b", LATER))

    assert get_ids(device.pull_records()) == ["c", "a", "b"]


def test_pages_through_the_records_of_one_push(device):
    device.push(*build_playlists(4))

    first = device.pull(limit=2).json
    second = device.pull(limit=2, since=first["nextCursor"]).json

    assert (get_ids(first["records"]), first["hasMore"]) == (["playlist-0", "playlist-1"], True)
    assert (get_ids(second["records"]), second["hasMore"]) == (["playlist-2", "playlist-3"], False)


def test_returns_1000_records_by_default(device):
    device.push(*build_playlists(1000))
    device.push(build_playlist())

    page = device.pull().json

    assert (len(page["records"]), page["hasMore"]) == (1000, True)


def test_reads_only_the_rows_of_the_page(app, device):
    device.push(*build_playlists(1000))

    with app.app_context():
        db.engine.dispose()  # A new connection starts its row counters at zero.
        pull_records(UUID(device.user_id), since=None, backup_id=None, limit=200)
        read_row_count = db.session.scalar(
            text(
                "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables "
                "WHERE relname = 'records'"
            )
        )

    assert read_row_count == 201


def test_keeps_cursors_increasing_when_the_server_clock_steps_back(device, database):
    database.execute(
        "UPDATE users SET last_changed_at = '2999-01-01T00:00:00Z' WHERE id = %s", [device.user_id]
    )

    device.push(build_playlist())

    assert device.pull().json["nextCursor"] == "2999-01-01T00:00:00.000001Z"


def test_misses_nothing_during_concurrent_pushes(device):
    # A small push that starts after a large one would commit first, were they not serialized.
    batches = [
        build_playlists(count, f"batch-{index}") for index, count in enumerate([100, 1, 1] * 20)
    ]
    pulled_ids = []
    query = {}

    with ThreadPoolExecutor(6) as pool:
        pushes = [pool.submit(device.push, *batch) for batch in batches]
        while True:
            are_pushes_done = all(push.done() for push in pushes)
            page = device.pull(**query).json
            pulled_ids += get_ids(page["records"])
            query["since"] = page["nextCursor"]
            if are_pushes_done and not page["hasMore"]:
                break

    assert sorted(pulled_ids) == sorted(record["id"] for batch in batches for record in batch)


@pytest.mark.parametrize(
    ("name", "value"),
    [("limit", 0), ("limit", 1001), ("limit", "all"), ("since", "today"), ("backupId", "\x00")],
)
def test_rejects_an_invalid_parameter(device, name, value):
    response = device.pull(**{name: value})

    assert (response.status_code, list(response.json["errors"])) == (422, [name])


def test_forbids_caching(device):
    assert device.pull().headers["Cache-Control"] == "no-store"
