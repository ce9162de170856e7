from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api import read_refusal
from tests.support.images import encode_image, request_upload, upload_photo


async def download_image(client, path, **params):
    return Image.open(BytesIO((await client.get(path, params=params)).content))


def encode_rotated_photo_with_location():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (40, 44, 54)}
    return encode_image(size=(40, 20), exif=exif)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("PNG", "I;16"), ("WEBP", "RGBA")],
)
async def test_photo_is_stored_as_jpeg_of_at_most_1600_pixels(owner, image_format, mode):
    path = await upload_photo(owner, encode_image(image_format, mode=mode, size=(8000, 100)))

    image = await download_image(owner, path)

    assert (image.format, image.size) == ("JPEG", (1600, 20))


async def test_cashier_downloads_thumbnail(owner, cashier):
    path = await upload_photo(owner, encode_image(size=(960, 480)))

    image = await download_image(cashier, path, size="thumbnail")

    assert image.size == (480, 240)


@pytest.mark.parametrize("purpose", ["product", "id_photo"])
async def test_orientation_is_applied(owner, purpose):
    path = await upload_photo(owner, encode_rotated_photo_with_location(), purpose=purpose)

    assert (await download_image(owner, path)).size == (20, 40)


async def test_orientation_is_applied_beside_a_malformed_exif_tag(owner):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Acme"})
    # Renumbering the Make tag as XResolution leaves text where a number belongs.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    path = await upload_photo(owner, encode_image("PNG", size=(40, 20), exif=malformed_exif))

    assert (await download_image(owner, path)).size == (20, 40)


@pytest.mark.parametrize("purpose", ["product", "id_photo"])
@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_exif_is_dropped(owner, size, purpose):
    path = await upload_photo(owner, encode_rotated_photo_with_location(), purpose=purpose)

    assert dict((await download_image(owner, path, size=size)).getexif()) == {}


async def test_transparency_becomes_white(owner):
    path = await upload_photo(owner, encode_image("PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert (await download_image(owner, path)).getpixel((0, 0)) == (255, 255, 255)


async def test_16_bit_grayscale_keeps_its_brightness(owner):
    path = await upload_photo(owner, encode_image("PNG", mode="I;16", color=0x8000))

    assert (await download_image(owner, path)).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"sku,name\n", id="text"),
        pytest.param(b"<svg></svg>", id="SVG"),
        pytest.param(encode_image("TIFF"), id="TIFF"),
        pytest.param(encode_image("PNG", exif=b"MM\x00*\x00"), id="truncated EXIF header"),
        pytest.param(encode_image(size=(800, 800))[:2000], id="truncated JPEG"),
    ],
)
async def test_file_that_is_no_photo_is_rejected(api, owner, content):
    response = await request_upload(owner, content)

    assert read_refusal(response) == (422, "invalid_image")
    assert (await api.dump_tables())["files"] == []


@pytest.mark.parametrize("side_length", [9000, 14_000])
async def test_decompression_bomb_is_rejected(owner, side_length):
    response = await request_upload(owner, encode_image("PNG", mode="1", size=(side_length, side_length)))

    assert read_refusal(response) == (413, "image_too_large")


@pytest.mark.parametrize(("mebibytes", "expected_status"), [(14, 201), (15, 413)])
async def test_upload_is_limited_to_15_mebibytes(owner, mebibytes, expected_status):
    response = await request_upload(owner, encode_image() + bytes(mebibytes * 1024 * 1024))

    assert response.status_code == expected_status


async def test_photo_is_cacheable_by_the_device_only(owner):
    response = await owner.get(await upload_photo(owner))

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"
