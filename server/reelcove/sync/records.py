"""The in-memory form of a record."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Text, cast

from reelcove.models import Record


class SyncRecord(NamedTuple):
    type: str
    id: str
    updated_at: datetime
    data_json: str | None
    """The record's `data` as JSON text, or None for a tombstone."""

    @property
    def key(self) -> tuple[str, str]:
        return self.type, self.id


SYNC_RECORD_COLUMNS = (Record.type, Record.id, Record.updated_at, cast(Record.data, Text))
