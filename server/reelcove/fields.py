"""Schema building blocks. Unlike marshmallow's defaults, they never coerce a JSON type."""

import re
from datetime import UTC, datetime
from typing import Any

from marshmallow import RAISE, Schema, ValidationError, fields, validate

LANGUAGES = ("en", "tr", "fr", "de", "es", "pt", "zh", "ja", "hi", "ar")
MAX_SAFE_INTEGER = 2**53 - 1
TIMESTAMP_PATTERN = re.compile(
    r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}(\.[0-9]{1,6})?Z$"
)
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class CamelCaseSchema(Schema):
    """An allow-list whose snake_case attributes are camelCase in JSON."""

    class Meta:
        unknown = RAISE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class Text(fields.String):
    """A string that PostgreSQL can store. Lengths count code points."""

    def __init__(self, max_length: int, *, min_length: int = 1, required: bool = True, **kw: Any):
        super().__init__(required=required, validate=validate.Length(min_length, max_length), **kw)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise ValidationError("Must not contain a NUL character or an unpaired surrogate.")
        return text


class Choice(fields.String):
    def __init__(self, *choices: str, required: bool = True):
        super().__init__(required=required, validate=validate.OneOf(choices))


class StrictBoolean(fields.Boolean):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class NonNegativeNumber(fields.Float):
    """A finite number that JavaScript represents exactly."""

    def __init__(self, **kwargs: Any):
        super().__init__(validate=validate.Range(0, MAX_SAFE_INTEGER), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            raise self.make_error("invalid")
        return super()._deserialize(value, attr, data, **kwargs)


class Timestamp(fields.Field[datetime]):
    """A UTC time, written as JavaScript's `toISOString` writes it."""

    timespec = "milliseconds"

    def __init__(self, **kwargs: Any):
        metadata = {"type": "string", "format": "date-time", "pattern": TIMESTAMP_PATTERN.pattern}
        super().__init__(metadata=metadata, **kwargs)

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        if value is None:
            return None
        return value.astimezone(UTC).isoformat(timespec=self.timespec).replace("+00:00", "Z")

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        if not isinstance(value, str) or not TIMESTAMP_PATTERN.fullmatch(value):
            raise ValidationError("Must be a UTC timestamp such as 2027-01-31T12:00:00.000Z.")
        try:
            return datetime.fromisoformat(value)
        except ValueError as error:
            raise ValidationError("Must be an existing date and time.") from error


class Cursor(Timestamp):
    """A `changed_at` value. Its fixed width lets clients compare two cursors as strings."""

    timespec = "microseconds"
