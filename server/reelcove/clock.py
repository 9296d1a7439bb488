"""The server's time."""

from datetime import datetime

from sqlalchemy import DateTime, func, select

from reelcove.extensions import db


def get_server_time() -> datetime:
    """Read PostgreSQL's clock, the only one that every instance shares."""
    return db.session.scalars(select(func.clock_timestamp(type_=DateTime(timezone=True)))).one()
