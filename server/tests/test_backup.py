import pytest

from tests.support.builders import build_playlist, build_playlists, build_tombstone, get_ids


def test_deletion_removes_the_records(device):
    device.push(build_playlist("live"), build_tombstone("deleted"))

    assert device.request("DELETE", "/sync/backup").status_code == 204
    assert device.pull_records() == []


@pytest.mark.parametrize("operation", ["push", "pull"])
def test_refuses_the_id_of_a_deleted_backup(device, operation):
    backup_id = device.pull().json["backupId"]
    device.request("DELETE", "/sync/backup")

    response = getattr(device, operation)(backupId=backup_id)

    assert (response.status_code, response.json["code"]) == (409, "backup_replaced")


def test_accepts_the_id_of_the_new_backup(device):
    device.request("DELETE", "/sync/backup")
    backup_id = device.pull().json["backupId"]

    device.push(build_playlist(), backupId=backup_id)

    assert device.pull_records(backupId=backup_id) == [build_playlist()]


@pytest.mark.parametrize("record_count", [0, 1, 1001])
def test_exports_every_record(device, record_count):
    records = build_playlists(record_count)
    device.push(*records[:1000])
    device.push(*records[1000:])

    export = device.request("GET", "/sync/backup").json

    assert get_ids(export["records"]) == sorted(get_ids(records))


def test_exports_the_account_and_its_sessions(device, sign_in):
    sign_in(device.email)

    export = device.request("GET", "/sync/backup").json

    assert (export["user"]["email"], len(export["sessions"])) == (device.email, 2)


def test_sends_the_export_as_an_attachment(device):
    with device.request("GET", "/sync/backup") as response:
        disposition = response.headers["Content-Disposition"]

    assert disposition == 'attachment; filename="reelcove-backup.json"'
