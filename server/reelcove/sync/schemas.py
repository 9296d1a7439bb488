"""Sync requests and responses."""

from marshmallow import fields, validate

from reelcove.fields import CamelCaseSchema, Cursor, Text, Timestamp
from reelcove.sync.record_schemas import MAX_ID_LENGTH, MAX_RECORDS_PER_REQUEST, RecordList


class PushRequestSchema(CamelCaseSchema):
    backup_id = Text(MAX_ID_LENGTH, required=False, allow_none=True)
    records = RecordList(maxItems=MAX_RECORDS_PER_REQUEST)


class PushResponseSchema(CamelCaseSchema):
    backup_id = fields.UUID(required=True)
    server_time = Timestamp(required=True)
    stale_records = RecordList(description="The stored version of each record that was not newer.")


class PullQuerySchema(CamelCaseSchema):
    since = Cursor()
    backup_id = Text(MAX_ID_LENGTH, required=False)
    limit = fields.Integer(
        load_default=MAX_RECORDS_PER_REQUEST, validate=validate.Range(1, MAX_RECORDS_PER_REQUEST)
    )


class PullResponseSchema(CamelCaseSchema):
    backup_id = fields.UUID(required=True)
    server_time = Timestamp(required=True)
    records = RecordList()
    next_cursor = Cursor(required=True)
    has_more = fields.Boolean(required=True)
    last_purged_at = Cursor(required=True, allow_none=True)


class ExportedUserSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True)
    created_at = Timestamp(required=True)


class ExportedSessionSchema(CamelCaseSchema):
    created_at = Timestamp(required=True)
    last_used_at = Timestamp(required=True)


class BackupExportSchema(CamelCaseSchema):
    backup_id = fields.UUID(required=True)
    exported_at = Timestamp(required=True)
    user = fields.Nested(ExportedUserSchema, required=True)
    sessions = fields.List(fields.Nested(ExportedSessionSchema), required=True)
    records = RecordList()
