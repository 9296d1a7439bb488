"""Merges pushed records into the backup."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import orjson
from flask import current_app
from sqlalchemy import ARRAY, JSON, DateTime, Text, any_, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from reelcove.clock import get_server_time
from reelcove.errors import ApiError
from reelcove.extensions import db
from reelcove.models import Record, User
from reelcove.sync.backup import check_backup_id
from reelcove.sync.records import SYNC_RECORD_COLUMNS, SyncRecord
from reelcove.users import lock_user

MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class PushResult:
    backup_id: UUID
    server_time: datetime
    stale_records: list[SyncRecord]
    stored_count: int


def push_records(user_id: UUID, records: list[SyncRecord], backup_id: str | None) -> PushResult:
    """Store each record that is later than the stored one, in one transaction.

    The user's row lock makes commit order equal `changed_at` order, so no cursor skips a record.
    """
    user = lock_user(user_id)
    check_backup_id(user, backup_id)
    server_time = get_server_time()
    stored_by_key = load_stored_records(user_id, [record.id for record in records])

    newer_records, stale_records = [], []
    for record in records:
        updated_at = truncate_to_milliseconds(min(record.updated_at, server_time))
        stored = stored_by_key.get(record.key)
        if stored is None or updated_at > stored.updated_at:
            newer_records.append(record._replace(updated_at=updated_at))
        else:
            stale_records.append(stored)

    reserve_quota(user, sum(record.key not in stored_by_key for record in newer_records))
    if newer_records:
        first_changed_at = max(server_time, user.last_changed_at + MICROSECOND)
        upsert_records(user_id, newer_records, first_changed_at)
        user.last_changed_at = first_changed_at + (len(newer_records) - 1) * MICROSECOND
    db.session.commit()
    return PushResult(user.backup_id, server_time, stale_records, len(newer_records))


def truncate_to_milliseconds(value: datetime) -> datetime:
    """Drop the precision that clients never see, so both sides order two edits alike."""
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def load_stored_records(user_id: UUID, ids: list[str]) -> dict[tuple[str, str], SyncRecord]:
    rows = db.session.execute(
        select(*SYNC_RECORD_COLUMNS).where(
            Record.user_id == user_id, Record.id == any_(literal(ids, ARRAY(Text)))
        )
    )
    return {record.key: record for record in map(SyncRecord._make, rows)}


def reserve_quota(user: User, added_count: int) -> None:
    max_count = current_app.config["MAX_RECORDS_PER_USER"]
    if added_count > 0 and user.record_count + added_count > max_count:
        raise ApiError(
            "quota_exceeded",
            f"Record quota exceeded: stored={user.record_count}, added={added_count}, "
            f"max={max_count}",
        )
    user.record_count += added_count


def upsert_records(user_id: UUID, records: list[SyncRecord], first_changed_at: datetime) -> None:
    """Write all of `records` in one statement, with consecutive `changed_at` values."""
    rows = [
        {
            "id": record.id,
            "type": record.type,
            "updated_at": record.updated_at,
            "changed_at": first_changed_at + index * MICROSECOND,
            "data": orjson.Fragment(record.data_json or "null"),
        }
        for index, record in enumerate(records)
    ]
    source = (
        func.json_to_recordset(cast(literal(orjson.dumps(rows).decode(), Text), JSON))
        .table_valued(
            column("id", Text),
            column("type", Text),
            column("updated_at", DateTime(timezone=True)),
            column("changed_at", DateTime(timezone=True)),
            column("data", JSON),
        )
        .render_derived(with_types=True)
    )
    statement = insert(Record).from_select(
        ["user_id", *source.c.keys()], select(literal(user_id), source)
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Record.user_id, Record.id, Record.type],
            set_={name: statement.excluded[name] for name in ("updated_at", "changed_at", "data")},
        )
    )
