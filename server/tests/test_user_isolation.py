import pytest

from tests.support.builders import EARLIER, LATER, build_playlist, build_tombstone

PRIVATE_PLAYLIST = build_playlist("shared-id", EARLIER, name="Private")


@pytest.fixture(autouse=True)
def push_private_playlist(device):
    device.push(PRIVATE_PLAYLIST)


@pytest.mark.parametrize("path", ["/sync/pull", "/sync/backup"])
def test_another_user_cannot_read_the_record(other_user_device, path):
    assert other_user_device.request("GET", path).json["records"] == []


def test_a_stale_push_does_not_reveal_the_record(other_user_device):
    response = other_user_device.push(build_playlist("shared-id", EARLIER))

    assert response.json["staleRecords"] == []


def test_the_backup_id_grants_no_access(device, other_user_device):
    response = other_user_device.pull(backupId=device.pull().json["backupId"])

    assert response.status_code == 409


@pytest.mark.parametrize(
    "record", [build_playlist("shared-id", LATER), build_tombstone("shared-id", LATER)]
)
def test_another_user_cannot_overwrite_the_record(device, other_user_device, record):
    other_user_device.push(record)

    assert device.pull_records() == [PRIVATE_PLAYLIST]


@pytest.mark.parametrize("path", ["/sync/backup", "/account", "/auth/session"])
def test_another_user_cannot_delete_the_record(device, other_user_device, path):
    other_user_device.request("DELETE", path)

    assert device.pull_records() == [PRIVATE_PLAYLIST]
