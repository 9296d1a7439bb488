"""Reads the changes after a cursor."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from reelcove.clock import get_server_time
from reelcove.extensions import db
from reelcove.models import Record
from reelcove.sync.backup import check_backup_id
from reelcove.sync.records import RECORD_JSON, require_index_order
from reelcove.users import get_user


@dataclass(frozen=True)
class PullPage:
    backup_id: UUID
    server_time: datetime
    records: list[str]
    next_cursor: datetime
    has_more: bool
    last_purged_at: datetime | None


def pull_records(
    user_id: UUID, since: datetime | None, backup_id: str | None, limit: int
) -> PullPage:
    # One snapshot for the user and the records: a push, a purge or a backup deletion between the
    # two reads would otherwise yield a cursor that does not describe the page.
    connection = db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = get_user(user_id)
    check_backup_id(user, backup_id)

    query = (
        select(RECORD_JSON, Record.changed_at)
        .where(Record.user_id == user_id)
        .order_by(Record.changed_at)
        .limit(limit + 1)
    )
    if since is not None:
        query = query.where(Record.changed_at > since)
    require_index_order()
    rows = connection.execute(query).all()
    server_time = get_server_time()
    db.session.commit()

    has_more = len(rows) > limit
    return PullPage(
        backup_id=user.backup_id,
        server_time=server_time,
        records=[record_json for record_json, _ in rows[:limit]],
        next_cursor=rows[limit - 1].changed_at if has_more else user.last_changed_at,
        has_more=has_more,
        last_purged_at=user.last_purged_at,
    )
