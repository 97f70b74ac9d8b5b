from typing import Annotated

from fastapi import Form, Path, Response, status

from app.auth.dependencies import AccountIdDep, create_authenticated_router
from app.core.dependencies import ResourcesDep
from app.core.schemas import describe_errors
from app.core.units import KIB
from app.photos import service
from app.photos.images import JPEG, PNG
from app.photos.schemas import ClientId, PhotoUpload, PhotoUploadResponse

MULTIPART_OVERHEAD_BYTES = 4 * KIB
MAX_UPLOAD_REQUEST_BYTES = service.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

PhotoIdPath = Annotated[ClientId, Path(alias="id")]

router = create_authenticated_router(prefix="/photos", tag="photos")


@router.post("", responses=describe_errors(400, 413, 422))
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    account_id: AccountIdDep,
    resources: ResourcesDep,
) -> PhotoUploadResponse:
    """Store a JPEG or PNG file. A repeated `photoId` replaces the stored file."""
    content = await upload.file.read()
    await service.save_photo(resources, account_id, upload.photo_id, upload.quote_id, content)
    return PhotoUploadResponse(remote_path=f"/photos/{upload.photo_id}")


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
