"""Receives a scan's image without writing it to disk.

FastAPI's UploadFile parameter moves any file over 1 MB to a temporary file.
"""

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from tailscope.images import MAX_IMAGE_BODY_BYTES, InvalidImageError

MISSING_IMAGE_MESSAGE = "Send one photo as the file in the multipart field “image”."

IMAGE_BODY_SCHEMA = {
    "type": "object",
    "required": ["image"],
    "properties": {"image": {"type": "string", "format": "binary"}},
}
OPENAPI_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": IMAGE_BODY_SCHEMA}},
}


class InMemoryMultiPartParser(MultiPartParser):
    spool_max_size = MAX_IMAGE_BODY_BYTES


async def read_image_data(request: Request) -> bytes:
    if "content-type" not in request.headers:
        raise InvalidImageError(MISSING_IMAGE_MESSAGE)
    try:
        form = await InMemoryMultiPartParser(request.headers, request.stream(), max_files=1).parse()
    except MultiPartException as error:
        raise InvalidImageError(MISSING_IMAGE_MESSAGE) from error
    try:
        image = form.get("image")
        if not isinstance(image, UploadFile):
            raise InvalidImageError(MISSING_IMAGE_MESSAGE)
        return await image.read()
    finally:
        await form.close()
