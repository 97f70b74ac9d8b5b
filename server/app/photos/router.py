from typing import Annotated

from fastapi import Path, Request, Response, status
from fastapi.datastructures import FormData
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from app.auth.dependencies import AccountIdDep, create_authenticated_router
from app.core.dependencies import ResourcesDep
from app.core.schemas import describe_errors
from app.core.units import KIB
from app.photos import service
from app.photos.images import JPEG, PNG
from app.photos.schemas import ClientId, PhotoResponse, PhotoUpload

MULTIPART_OVERHEAD_BYTES = 4 * KIB
MAX_UPLOAD_REQUEST_BYTES = service.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
MAX_FORM_FIELD_COUNT = 10
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": PhotoUpload.model_json_schema()}},
}
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

PhotoIdPath = Annotated[ClientId, Path(alias="id")]

router = create_authenticated_router(prefix="/photos", tag="photos")


def validate_upload(form: FormData) -> PhotoUpload:
    try:
        return PhotoUpload.model_validate({name: value for name, value in form.items() if value})
    except ValidationError as error:
        field_errors = [{**details, "loc": ("body", *details["loc"])} for details in error.errors()]
        raise RequestValidationError(field_errors) from error


# The route parses its own form: a Form parameter is slower, and accepts 1,000 files a request.
@router.post(
    "", responses=describe_errors(400, 413, 422), openapi_extra={"requestBody": UPLOAD_REQUEST_BODY}
)
async def upload_photo(
    request: Request, account_id: AccountIdDep, resources: ResourcesDep
) -> PhotoResponse:
    """Store a JPEG or PNG file. A repeated `photoId` replaces the stored file."""
    async with request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT) as form:
        upload = validate_upload(form)
        content = await upload.file.read()
    await service.save_photo(resources, account_id, upload.photo_id, upload.quote_id, content)
    return PhotoResponse(remote_path=f"/photos/{upload.photo_id}")


@router.get(
    "/{id}",
    response_class=Response,
    responses={
        200: {"content": {JPEG.media_type: {}, PNG.media_type: {}}},
        **describe_errors(404, 422),
    },
)
async def download_photo(
    photo_id: PhotoIdPath, account_id: AccountIdDep, resources: ResourcesDep
) -> Response:
    content, media_type = await service.read_photo(resources, account_id, photo_id)
    return Response(content, media_type=media_type, headers=DOWNLOAD_HEADERS)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(422))
async def delete_photo(
    photo_id: PhotoIdPath, account_id: AccountIdDep, resources: ResourcesDep
) -> None:
    """Also succeeds when the account has no such photo."""
    await service.delete_photo(resources, account_id, photo_id)
