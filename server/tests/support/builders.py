"""Valid records, for a test to vary one field at a time."""

from uuid import uuid4

EARLIER = "2025-01-01T10:00:00.000Z"
LATER = "2025-01-02T10:00:00.000Z"

VIDEO = {
    "id": "0123456789abcdef0123456789abcdef",
    "accountId": "5d6f3c1e-8a57-5c0b-9d3e-2f1a7b4c8e90",
    "fileKey": "/Trips/Kyōto 🎌.mkv",
    "name": "Kyōto 🎌.mkv",
    "ext": "mkv",
    "sizeBytes": 5_368_709_120,
    "durationMs": None,
    "modifiedAt": EARLIER,
}
DATA_BY_TYPE = {
    "sourceAccount": {"provider": "webdav", "label": "Home NAS"},
    "libraryEntry": {"video": VIDEO, "addedAt": EARLIER},
    "playlist": {"name": "Trips", "createdAt": EARLIER},
    "playlistItem": {"playlistId": "trips", "order": "a0", "video": VIDEO},
    "preferences": {
        "language": "ar",
        "wifiOnly": True,
        "resume": True,
        "autoNext": False,
        "defaultRepeat": "off",
    },
}


def build_record(record_type, record_id=None, updated_at=EARLIER, **data):
    return {
        "type": record_type,
        "id": record_id or record_type,
        "updatedAt": updated_at,
        "deleted": False,
        "data": {**DATA_BY_TYPE[record_type], **data},
    }


def build_playlist(record_id="trips", updated_at=EARLIER, **data):
    return build_record("playlist", record_id, updated_at, **data)


def build_playlists(count, prefix="playlist"):
    return [build_playlist(f"{prefix}-{index}") for index in range(count)]


def build_tombstone(record_id="trips", updated_at=LATER):
    return {**build_playlist(record_id, updated_at), "deleted": True, "data": None}


def create_email():
    return f"user-{uuid4().hex}@example.test"


def get_ids(records):
    return [record["id"] for record in records]
