"""Tombstone retention."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, delete, func, select

from reelcove.extensions import db
from reelcove.models import Record, User

TOMBSTONE_RETENTION = timedelta(days=30)

IS_EXPIRED_TOMBSTONE = and_(
    Record.data.is_(None), Record.changed_at < func.now() - TOMBSTONE_RETENTION
)


def delete_expired_tombstones() -> None:
    user_ids = db.session.scalars(select(Record.user_id).where(IS_EXPIRED_TOMBSTONE).distinct())
    for user_id in user_ids.all():
        delete_user_tombstones(user_id)
        db.session.commit()


def delete_user_tombstones(user_id: UUID) -> None:
    user = db.session.get(User, user_id, populate_existing=True, with_for_update=True)
    purged_change_times = db.session.scalars(
        delete(Record)
        .where(Record.user_id == user_id, IS_EXPIRED_TOMBSTONE)
        .returning(Record.changed_at)
    ).all()
    # The account or its backup can be deleted after the job has listed the user.
    if user is not None and purged_change_times:
        user.record_count -= len(purged_change_times)
        user.last_purged_at = max(purged_change_times)
