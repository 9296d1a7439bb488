import pytest

from tests.support.builders import (
    DATA_BY_TYPE,
    EARLIER,
    LATER,
    build_playlist,
    build_playlists,
    build_record,
    build_tombstone,
    get_ids,
)


@pytest.mark.parametrize("record_type", DATA_BY_TYPE)
def test_returns_a_record_as_it_was_pushed(device, record_type):
    record = build_record(record_type)

    assert device.push(record).json["staleRecords"] == []
    assert device.pull_records() == [record]


@pytest.mark.parametrize(
    "text", ["'); DROP TABLE records; --", '{"a",\\u0000}\r\n', "%s :id", "NULL"]
)
def test_stores_text_as_text(device, text):
    record = build_playlist(text, name=text)
    device.push(record)

    assert device.push(record).json["staleRecords"] == [record]


def test_a_later_record_replaces_the_stored_one(device):
    later = build_playlist(updated_at=LATER, name="Renamed")
    device.push(build_playlist())

    device.push(later)

    assert device.pull_records() == [later]


@pytest.mark.parametrize("updated_at", [EARLIER, LATER, "2025-01-02T10:00:00.000999Z"])
def test_returns_the_stored_record_when_the_pushed_one_is_not_later(device, updated_at):
    stored = build_playlist(updated_at=LATER)
    device.push(stored)

    response = device.push(build_playlist(updated_at=updated_at, name="Stale"))

    assert response.json["staleRecords"] == [stored]
    assert device.pull_records() == [stored]


def test_stores_the_newer_records_of_a_partly_stale_push(device):
    device.push(build_playlist("stale", LATER))

    response = device.push(build_playlist("stale"), build_playlist("new"))

    assert get_ids(response.json["staleRecords"]) == ["stale"]
    assert get_ids(device.pull_records()) == ["stale", "new"]


def test_a_repeated_push_changes_nothing(device):
    device.push(build_playlist())
    cursor = device.pull().json["nextCursor"]

    device.push(build_playlist())

    assert device.pull().json["nextCursor"] == cursor


def test_a_tombstone_outlasts_an_earlier_edit(device):
    device.push(build_tombstone(updated_at=LATER))

    device.push(build_playlist(updated_at=EARLIER))

    assert device.pull_records() == [build_tombstone(updated_at=LATER)]


def test_a_later_edit_restores_a_deleted_record(device):
    device.push(build_tombstone(updated_at=EARLIER))

    device.push(build_playlist(updated_at=LATER))

    assert device.pull_records() == [build_playlist(updated_at=LATER)]


def test_clamps_a_future_updated_at_to_the_server_time(device):
    response = device.push(build_playlist(updated_at="9999-12-31T23:59:59.999Z"))

    assert device.pull_records()[0]["updatedAt"] == response.json["serverTime"]


@pytest.mark.parametrize("updated_at", ["1970-01-01T00:00:00.000Z", "0001-01-01T00:00:00.000Z"])
def test_keeps_an_ancient_updated_at(device, updated_at):
    device.push(build_playlist(updated_at=updated_at))

    assert device.pull_records()[0]["updatedAt"] == updated_at


def test_keeps_records_of_two_types_with_one_id_apart(device):
    records = [build_record("playlist", "same", LATER), build_record("sourceAccount", "same")]

    for record in records:
        device.push(record)

    assert device.pull_records() == records


def test_accepts_an_empty_push(device):
    assert device.push().json["backupId"] == device.pull().json["backupId"]


class TestQuota:
    @pytest.fixture(autouse=True)
    def fill_quota(self, app, device, monkeypatch):
        monkeypatch.setitem(app.config, "MAX_RECORDS_PER_USER", 3)
        device.push(*build_playlists(3))

    def test_refuses_the_whole_push_past_it(self, device):
        response = device.push(build_playlist("playlist-0", LATER), build_playlist("extra"))

        assert (response.status_code, response.json["code"]) == (413, "quota_exceeded")
        assert device.pull_records() == build_playlists(3)

    def test_still_accepts_edits_and_deletions(self, device):
        response = device.push(build_playlist("playlist-0", LATER), build_tombstone("playlist-1"))

        assert response.status_code == 200

    def test_is_freed_by_a_backup_deletion(self, device):
        device.request("DELETE", "/sync/backup")

        assert device.push(*build_playlists(3, "new")).status_code == 200
