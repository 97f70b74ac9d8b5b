"""Record data is serialized once, on push, and copied into responses without being parsed."""

import json
from typing import Annotated, Any, Literal

from pydantic import ConfigDict, Field, PlainValidator, WithJsonSchema

from app.core.schemas import ApiModel
from app.sync.limits import MAX_PUSH_CHANGE_COUNT

MAX_INT32 = 2**31 - 1
MAX_SAFE_INTEGER = 2**53 - 1
JSON_OBJECT_SCHEMA = WithJsonSchema({"type": "object", "additionalProperties": True})


def serialize_json_object(data: object) -> bytes:
    if not isinstance(data, dict):
        raise ValueError("This must be a JSON object.")
    try:
        text = json.dumps(data, ensure_ascii=False, allow_nan=False, separators=(",", ":"))
    except (ValueError, RecursionError) as error:
        raise ValueError("This must be a JSON object.") from error
    # An unpaired surrogate has no UTF-8 form; backslashreplace writes its JSON escape.
    return text.encode(errors="backslashreplace")


Kind = Annotated[str, Field(max_length=64, pattern=r"^[a-z][a-z0-9_-]*$")]
# PostgreSQL text cannot hold NUL.
OpaqueId = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[^\x00]*$")]
Revision = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
PushStatus = Literal["applied", "conflict"]


class Change(ApiModel):
    model_config = ConfigDict(strict=True)

    kind: Kind
    id: OpaqueId
    change_id: OpaqueId = Field(description="A client UUID that makes the push idempotent.")
    base_revision: Revision = Field(description="The revision that was edited; 0 for a new record.")
    schema_version: int = Field(ge=0, le=MAX_INT32)
    deleted: bool
    data: Annotated[bytes, PlainValidator(serialize_json_object), JSON_OBJECT_SCHEMA]


class PushRequest(ApiModel):
    changes: list[Change] = Field(max_length=MAX_PUSH_CHANGE_COUNT)


class Record(ApiModel):
    kind: str
    id: str
    revision: int
    change_id: str
    schema_version: int
    deleted: bool
    # An orjson.Fragment of the stored JSON text.
    data: Annotated[Any, JSON_OBJECT_SCHEMA]


class PushResult(ApiModel):
    kind: str
    id: str
    status: PushStatus
    revision: int
    record: Record | None = Field(description="The stored record for a conflict, otherwise null.")


class PushResponse(ApiModel):
    results: list[PushResult]


class PullResponse(ApiModel):
    records: list[Record]
    cursor: int = Field(description="The cursor for the next pull.")
    has_more: bool
    remaining_count: int = Field(description="The number of records after this page.")
    latest_revision: int
    epoch: int = Field(description="Increases when the server is restored from a backup.")
