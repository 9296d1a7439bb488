"""The identity and the deletion of a user's backup."""

from uuid import UUID, uuid4

from sqlalchemy import delete

from reelcove.errors import ApiError
from reelcove.extensions import db
from reelcove.models import Record, User
from reelcove.users import lock_user


def check_backup_id(user: User, backup_id: str | None) -> None:
    """Refuse a device that last synced with a backup that has since been deleted."""
    if backup_id is not None and backup_id != str(user.backup_id):
        raise ApiError("backup_replaced", f"The backup was deleted: backupId={backup_id}")


def clear_backup(user_id: UUID) -> None:
    user = lock_user(user_id)
    db.session.execute(delete(Record).where(Record.user_id == user_id))
    user.backup_id = uuid4()
    user.record_count = 0
    user.last_purged_at = None
    db.session.commit()
