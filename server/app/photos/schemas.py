from typing import Annotated

from fastapi import UploadFile
from pydantic import StringConstraints

from app.core.schemas import ApiModel

ClientId = Annotated[str, StringConstraints(max_length=64, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$")]


class PhotoUpload(ApiModel):
    photo_id: ClientId
    quote_id: ClientId | None = None
    file: UploadFile


class PhotoResponse(ApiModel):
    remote_path: str
