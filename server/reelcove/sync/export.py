"""Streams everything that is stored for a user as one JSON document."""

from collections.abc import Iterator
from uuid import UUID

import orjson
from sqlalchemy import select, tuple_

from reelcove.clock import get_server_time
from reelcove.extensions import db
from reelcove.models import DeviceSession, Record
from reelcove.sync.records import RECORD_JSON, require_index_order
from reelcove.sync.schemas import BackupExportSchema
from reelcove.users import get_user

EXPORT_PAGE_SIZE = 1000


def export_backup(user_id: UUID) -> Iterator[bytes]:
    """Read the account at once, so that its errors get a status, and the records lazily."""
    user = get_user(user_id)
    sessions = db.session.scalars(
        select(DeviceSession)
        .where(DeviceSession.user_id == user_id)
        .order_by(DeviceSession.created_at)
    )
    account = BackupExportSchema(exclude=["records"]).dump(
        {
            "backup_id": user.backup_id,
            "exported_at": get_server_time(),
            "user": user,
            "sessions": sessions,
        }
    )
    return stream_document(orjson.dumps(account), user_id)


def stream_document(account_json: bytes, user_id: UUID) -> Iterator[bytes]:
    yield account_json.removesuffix(b"}") + b',"records":['
    separator = b"\n"
    for page in iterate_record_pages(user_id):
        yield separator + ",\n".join(page).encode()
        separator = b",\n"
    yield b"\n]}\n"


def iterate_record_pages(user_id: UUID) -> Iterator[list[str]]:
    """Page by primary key, so a record that is edited meanwhile still appears exactly once."""
    last_key = ("", "")
    while True:
        require_index_order()
        rows = db.session.execute(
            select(Record.id, Record.type, RECORD_JSON)
            .where(Record.user_id == user_id, tuple_(Record.id, Record.type) > last_key)
            .order_by(Record.id, Record.type)
            .limit(EXPORT_PAGE_SIZE)
        ).all()
        db.session.commit()  # Frees the connection while a slow client reads the page.
        if not rows:
            return
        yield [row.record_json for row in rows]
        last_key = (rows[-1].id, rows[-1].type)
