"""Everything that the server stores."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import JSON, DateTime, ForeignKey, Index, MetaData, String, func, text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

Instant = Annotated[datetime, mapped_column(DateTime(timezone=True))]
RandomId = Annotated[UUID, mapped_column(server_default=func.gen_random_uuid())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )


class User(Base):
    """An account. Every write to its records holds this row's lock."""

    __tablename__ = "users"

    id: Mapped[RandomId] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(String(254), unique=True)
    created_at: Mapped[Instant] = mapped_column(server_default=func.now())
    backup_id: Mapped[RandomId]
    record_count: Mapped[int] = mapped_column(server_default="0")
    last_changed_at: Mapped[Instant] = mapped_column(server_default=func.to_timestamp(0))
    last_purged_at: Mapped[Instant | None]

    @property
    def display_name(self) -> str:
        return self.email.partition("@")[0]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_digest: Mapped[str] = mapped_column(String(64), primary_key=True)
    code_digest: Mapped[str] = mapped_column(String(64))
    attempt_count: Mapped[int]
    expires_at: Mapped[Instant]


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    id: Mapped[RandomId] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[Instant] = mapped_column(server_default=func.now())
    last_used_at: Mapped[Instant] = mapped_column(server_default=func.now())


class SocketConnection(Base):
    """An open Socket.IO connection, stored so that any instance can close it on revocation."""

    __tablename__ = "socket_connections"

    id: Mapped[str] = mapped_column(String(64), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(DeviceSession.id, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[Instant] = mapped_column(server_default=func.now())


class Record(Base):
    """The latest version of one synced record. A tombstone has no `data`."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "user_id", "changed_at"),
        Index("ix_records_tombstones", "changed_at", postgresql_where=text("data IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(String(64, collation="C"), primary_key=True)
    type: Mapped[str] = mapped_column(String(32, collation="C"), primary_key=True)
    updated_at: Mapped[Instant]
    changed_at: Mapped[Instant]
    # json, not jsonb: the server never queries the content, and returns the text unparsed.
    data: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
