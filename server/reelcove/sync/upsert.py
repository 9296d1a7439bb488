"""Writes any number of records with one statement."""

from datetime import datetime, timedelta
from uuid import UUID

import orjson
from sqlalchemy import JSON, DateTime, Text, Uuid, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert

from reelcove.extensions import db
from reelcove.models import Record
from reelcove.sync.records import PushedRecord

CHANGE_TIME_STEP = timedelta(microseconds=1)


def build_upsert_statement() -> Insert:
    rows = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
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
        ["user_id", *rows.c.keys()], select(bindparam("owner_id", type_=Uuid), rows)
    )
    return statement.on_conflict_do_update(
        index_elements=[Record.user_id, Record.id, Record.type],
        set_={name: statement.excluded[name] for name in ("updated_at", "changed_at", "data")},
    )


# Built once, because building it takes longer than running it for a small push.
UPSERT_STATEMENT = build_upsert_statement()


def upsert_records(
    user_id: UUID, records: list[PushedRecord], first_changed_at: datetime
) -> datetime:
    """Store `records` with consecutive `changed_at` values, and return the last of those."""
    change_times = [first_changed_at + index * CHANGE_TIME_STEP for index in range(len(records))]
    rows = [
        {
            "id": record.id,
            "type": record.type,
            "updated_at": record.updated_at,
            "changed_at": changed_at,
            "data": orjson.Fragment(record.data_json or "null"),
        }
        for record, changed_at in zip(records, change_times, strict=True)
    ]
    parameters = {"owner_id": user_id, "rows_json": orjson.dumps(rows).decode()}
    db.session.connection().execute(UPSERT_STATEMENT, parameters)
    return change_times[-1]
