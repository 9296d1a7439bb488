"""The allow-list of what a record may hold. Any other field, at any depth, is an error."""

from typing import Any

import orjson
from apispec import APISpec
from marshmallow import Schema, ValidationError, fields, validate

from reelcove.fields import (
    LANGUAGES,
    CamelCaseSchema,
    Choice,
    NonNegativeNumber,
    StrictBoolean,
    Text,
    Timestamp,
)
from reelcove.sync.records import PushedRecord

MAX_ID_LENGTH = 64
MAX_LABEL_LENGTH = 80
MAX_RECORDS_PER_REQUEST = 1000


class VideoSchema(CamelCaseSchema):
    id = Text(MAX_ID_LENGTH)
    account_id = Text(MAX_ID_LENGTH)
    file_key = Text(4096)
    name = Text(1024)
    ext = Text(16, min_length=0)
    size_bytes = NonNegativeNumber(required=True, allow_none=True)
    duration_ms = NonNegativeNumber(required=True, allow_none=True)
    modified_at = Timestamp(required=True, allow_none=True)


class SourceAccountDataSchema(CamelCaseSchema):
    provider = Choice("gdrive", "onedrive", "dropbox", "yandex", "webdav", "s3", "local")
    label = Text(MAX_LABEL_LENGTH)


class LibraryEntryDataSchema(CamelCaseSchema):
    video = fields.Nested(VideoSchema, required=True)
    added_at = Timestamp(required=True)


class PlaylistDataSchema(CamelCaseSchema):
    name = Text(MAX_LABEL_LENGTH)
    created_at = Timestamp(required=True)


class PlaylistItemDataSchema(CamelCaseSchema):
    playlist_id = Text(MAX_ID_LENGTH)
    order = Text(1024)
    video = fields.Nested(VideoSchema, required=True)


class PreferencesDataSchema(CamelCaseSchema):
    language = Choice(*LANGUAGES)
    wifi_only = StrictBoolean(required=True)
    resume = StrictBoolean(required=True)
    auto_next = StrictBoolean(required=True)
    default_repeat = Choice("off", "all", "one")


class BaseRecordSchema(CamelCaseSchema):
    id = Text(MAX_ID_LENGTH)
    updated_at = Timestamp(required=True)


class LiveRecordSchema(BaseRecordSchema):
    deleted = StrictBoolean(required=True, validate=validate.OneOf([False]))


class SourceAccountRecordSchema(LiveRecordSchema):
    type = Choice("sourceAccount")
    data = fields.Nested(SourceAccountDataSchema, required=True)


class LibraryEntryRecordSchema(LiveRecordSchema):
    type = Choice("libraryEntry")
    data = fields.Nested(LibraryEntryDataSchema, required=True)


class PlaylistRecordSchema(LiveRecordSchema):
    type = Choice("playlist")
    data = fields.Nested(PlaylistDataSchema, required=True)


class PlaylistItemRecordSchema(LiveRecordSchema):
    type = Choice("playlistItem")
    data = fields.Nested(PlaylistItemDataSchema, required=True)


class PreferencesRecordSchema(LiveRecordSchema):
    id = Choice("preferences")  # type: ignore[assignment]
    type = Choice("preferences")
    data = fields.Nested(PreferencesDataSchema, required=True)


LIVE_SCHEMA_BY_TYPE: dict[str, Schema] = {
    "sourceAccount": SourceAccountRecordSchema(),
    "libraryEntry": LibraryEntryRecordSchema(),
    "playlist": PlaylistRecordSchema(),
    "playlistItem": PlaylistItemRecordSchema(),
    "preferences": PreferencesRecordSchema(),
}


class TombstoneRecordSchema(BaseRecordSchema):
    deleted = StrictBoolean(required=True, validate=validate.OneOf([True]))
    type = Choice(*LIVE_SCHEMA_BY_TYPE)
    data = fields.Raw(
        required=True,
        allow_none=True,
        validate=validate.Equal(None, error="Must be null in a tombstone."),
    )


TOMBSTONE_SCHEMA = TombstoneRecordSchema()


def load_record(value: Any) -> PushedRecord:
    if not isinstance(value, dict):
        raise ValidationError("Must be an object.")
    record_type = value.get("type")
    if not isinstance(record_type, str) or record_type not in LIVE_SCHEMA_BY_TYPE:
        raise ValidationError({"type": [f"Must be one of: {', '.join(LIVE_SCHEMA_BY_TYPE)}."]})
    is_tombstone = value.get("deleted") is True
    loaded = (TOMBSTONE_SCHEMA if is_tombstone else LIVE_SCHEMA_BY_TYPE[record_type]).load(value)
    # No field coerces its input, so the validated `data` is stored as it was sent.
    data_json = None if is_tombstone else orjson.dumps(value["data"]).decode()
    return PushedRecord(record_type, loaded["id"], loaded["updated_at"], data_json)


class RecordList(fields.Field[list[PushedRecord]]):
    """An array of the `SyncRecord` union, in which each `type` and `id` pair occurs once.

    Loads as `PushedRecord` values, and dumps the JSON texts that `RECORD_JSON` selects.
    """

    def __init__(self, **metadata: Any):
        items = {"$ref": "#/components/schemas/SyncRecord"}
        super().__init__(required=True, metadata={"type": "array", "items": items, **metadata})

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return [orjson.Fragment(record_json) for record_json in value]

    def _deserialize(
        self, value: Any, attr: str | None, data: Any, **kw: Any
    ) -> list[PushedRecord]:
        if not isinstance(value, list) or len(value) > MAX_RECORDS_PER_REQUEST:
            raise ValidationError(f"Must be an array of at most {MAX_RECORDS_PER_REQUEST} records.")
        record_by_key: dict[tuple[str, str], PushedRecord] = {}
        messages_by_index: dict[int, Any] = {}
        for index, item in enumerate(value):
            try:
                record = load_record(item)
            except ValidationError as error:
                messages_by_index[index] = error.messages
                continue
            if record.key in record_by_key:
                messages_by_index[index] = {"id": ["Repeats an earlier record's type and id."]}
            record_by_key[record.key] = record
        if messages_by_index:
            raise ValidationError(messages_by_index)
        return list(record_by_key.values())


def register_record_components(spec: APISpec) -> None:
    """Define the `SyncRecord` union, which marshmallow cannot declare."""
    variants = [*LIVE_SCHEMA_BY_TYPE.values(), TOMBSTONE_SCHEMA]
    names = [type(schema).__name__.removesuffix("Schema") for schema in variants]
    for name, schema in zip(names, variants, strict=True):
        spec.components.schema(name, schema=schema)
    spec.components.schema("SyncRecord", {"oneOf": names})
