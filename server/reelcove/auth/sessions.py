"""Device sessions."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from reelcove.extensions import db
from reelcove.models import DeviceSession, SocketConnection

SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_USE_RESOLUTION = timedelta(days=1)
SOCKET_ROW_RETENTION = timedelta(days=30)

IDLE_DURATION = func.now() - DeviceSession.last_used_at


def create_session(user_id: UUID) -> DeviceSession:
    session = DeviceSession(user_id=user_id)
    db.session.add(session)
    db.session.flush()
    return session


def resume_session(session_id: UUID) -> DeviceSession | None:
    """Return the session unless it is revoked or expired, and record its use.

    Ends the transaction, so a request holds no connection while it reads a slow upload.
    """
    has_id = DeviceSession.id == session_id
    row = db.session.execute(
        select(DeviceSession, (IDLE_DURATION > LAST_USE_RESOLUTION).label("is_use_outdated")).where(
            has_id, IDLE_DURATION < SESSION_IDLE_TIMEOUT
        )
    ).one_or_none()
    if row and row.is_use_outdated:
        db.session.execute(update(DeviceSession).where(has_id).values(last_used_at=func.now()))
    db.session.commit()
    return row[0] if row else None


def delete_sessions(condition: ColumnElement[bool]) -> Sequence[str]:
    """Delete the matching sessions and return the ids of their sockets. The caller commits."""
    # The lock keeps a new socket from joining between the read and the deletion.
    db.session.execute(select(DeviceSession.id).where(condition).with_for_update())
    socket_ids = db.session.scalars(
        select(SocketConnection.id).join(DeviceSession).where(condition)
    ).all()
    db.session.execute(delete(DeviceSession).where(condition))
    return socket_ids


def delete_expired_sessions() -> None:
    """Delete idle sessions, and the socket rows that a killed instance left behind."""
    db.session.execute(delete(DeviceSession).where(IDLE_DURATION >= SESSION_IDLE_TIMEOUT))
    db.session.execute(
        delete(SocketConnection).where(
            SocketConnection.created_at < func.now() - SOCKET_ROW_RETENTION
        )
    )
    db.session.commit()
