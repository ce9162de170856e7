"""Decodes an upload and encodes it again, which applies its orientation and drops its metadata."""

import struct
from io import BytesIO
from typing import BinaryIO, NamedTuple

from PIL import ExifTags, Image, ImageOps

from shoplark.core.errors import InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SOURCE_PIXELS = 65_000_000
CONTENT_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 85


class EncodedPhoto(NamedTuple):
    content: bytes
    thumbnail: bytes


def encode_photo(source: BinaryIO) -> EncodedPhoto:
    """Return `source` as upright JPEGs. This is CPU-bound: call it in a worker thread."""
    try:
        image = decode_image(source)
    except Image.DecompressionBombError as error:
        raise TooLargeError("image_too_large", "That photo is too large. Choose a smaller one.") from error
    except (OSError, SyntaxError, ValueError, struct.error) as error:
        raise InvalidInputError(
            "invalid_image", "That file isn’t a photo. Choose a JPEG, PNG or WebP image.", field="file"
        ) from error
    content = encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(content, encode_jpeg(image))


def decode_image(source: BinaryIO) -> Image.Image:
    with Image.open(source, formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read so far.
        if image.width * image.height > MAX_SOURCE_PIXELS:
            raise Image.DecompressionBombError(f"size {image.size} exceeds {MAX_SOURCE_PIXELS} pixels")
        scaled_image = convert_to_8_bits(image)
        scaled_image.thumbnail(CONTENT_SIZE)
        rgba_image = scaled_image.convert("RGBA")
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    # A new image has no metadata, and its white background replaces transparency.
    flattened_image = Image.new("RGB", rgba_image.size, "white")
    flattened_image.paste(rgba_image, mask=rgba_image)
    # On the source image, `exif_transpose` would rewrite every other tag and fail on a malformed one.
    flattened_image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(flattened_image)


def convert_to_8_bits(image: Image.Image) -> Image.Image:
    """Scale the values of a 16-bit grayscale PNG; `convert` alone would clip them to white."""
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
