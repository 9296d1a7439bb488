"""Merges pushed records into the backup."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flask import current_app
from sqlalchemy import ARRAY, Text, any_, literal, select

from reelcove.clock import get_server_time
from reelcove.errors import ApiError
from reelcove.extensions import db
from reelcove.models import Record, User
from reelcove.sync.backup import check_backup_id
from reelcove.sync.records import RECORD_JSON, PushedRecord
from reelcove.sync.upsert import CHANGE_TIME_STEP, upsert_records
from reelcove.users import lock_user


@dataclass(frozen=True)
class StoredRecord:
    updated_at: datetime
    record_json: str


@dataclass(frozen=True)
class PushResult:
    backup_id: UUID
    server_time: datetime
    stale_records: list[str]
    stored_count: int


def push_records(user_id: UUID, records: list[PushedRecord], backup_id: str | None) -> PushResult:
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
            stale_records.append(stored.record_json)

    reserve_quota(user, sum(record.key not in stored_by_key for record in newer_records))
    if newer_records:
        first_changed_at = max(server_time, user.last_changed_at + CHANGE_TIME_STEP)
        user.last_changed_at = upsert_records(user_id, newer_records, first_changed_at)
    db.session.commit()
    return PushResult(user.backup_id, server_time, stale_records, len(newer_records))


def truncate_to_milliseconds(value: datetime) -> datetime:
    """Drop the precision that clients never see, so both sides order two edits alike."""
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def load_stored_records(user_id: UUID, ids: list[str]) -> dict[tuple[str, str], StoredRecord]:
    rows = db.session.execute(
        select(Record.type, Record.id, Record.updated_at, RECORD_JSON).where(
            Record.user_id == user_id, Record.id == any_(literal(ids, ARRAY(Text)))
        )
    )
    return {(row.type, row.id): StoredRecord(row.updated_at, row.record_json) for row in rows}


def reserve_quota(user: User, added_count: int) -> None:
    max_count = current_app.config["MAX_RECORDS_PER_USER"]
    if added_count > 0 and user.record_count + added_count > max_count:
        raise ApiError(
            "quota_exceeded",
            f"Record quota exceeded: stored={user.record_count}, added={added_count}, "
            f"max={max_count}",
        )
    user.record_count += added_count
