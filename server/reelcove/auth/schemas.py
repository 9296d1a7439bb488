"""Sign-in requests and responses."""

import re
import unicodedata
from typing import Any

import idna
from marshmallow import ValidationError, fields

from reelcove.auth.codes import CODE_LENGTH
from reelcove.fields import LANGUAGES, CamelCaseSchema, Choice

MAX_EMAIL_LENGTH = 254
ATOM = r"[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
# The lookahead refuses an RFC 2047 encoded word, which a mail header would decode.
EMAIL_PATTERN = re.compile(rf"(?!.*=\?){ATOM}(\.{ATOM})*@[a-z0-9-]+(\.[a-z0-9-]+)+")


def normalize_typed_text(text: str) -> str:
    """Fold full-width forms, and drop the invisible characters that pasting adds."""
    folded = unicodedata.normalize("NFKC", text)
    return "".join(char for char in folded if unicodedata.category(char) != "Cf").strip()


class EmailAddress(fields.String):
    """Loads as the trimmed, lower-case address with an ASCII domain."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = normalize_typed_text(super()._deserialize(value, attr, data, **kwargs))
        local_part, _, domain = text.rpartition("@")
        try:
            email = f"{local_part.lower()}@{idna.encode(domain, uts46=True).decode()}"
        except UnicodeError as error:
            raise ValidationError("Not a valid email address.") from error
        if len(email) > MAX_EMAIL_LENGTH or not EMAIL_PATTERN.fullmatch(email):
            raise ValidationError("Not a valid email address.")
        return email


class TypedCode(fields.String):
    """Loads as ASCII digits, from the digits of any script with any spacing."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = normalize_typed_text(super()._deserialize(value, attr, data, **kwargs))
        digits = "".join(text.split())
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            raise ValidationError(f"Must be {CODE_LENGTH} digits.")
        return "".join(str(int(digit)) for digit in digits)


class CodeRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True, metadata={"format": "email"})
    language = Choice(*LANGUAGES, required=False)


class VerifyRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True, metadata={"format": "email"})
    code = TypedCode(required=True, metadata={"description": "The six digits from the email."})


class VerifyResponseSchema(CamelCaseSchema):
    token = fields.String(required=True)
    user_id = fields.UUID(required=True)
    display_name = fields.String(required=True)
