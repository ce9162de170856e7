from io import BytesIO

from PIL import Image

from tests.support.api import read_json


def encode_image(image_format="JPEG", *, mode="RGB", size=(40, 20), color=0, **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def request_upload(client, content, *, purpose="product"):
    return await client.post("/files", data={"purpose": purpose}, files={"file": ("photo.jpg", content)})


async def upload_photo(client, content=None, *, purpose="product"):
    """Return the path of the stored photo."""
    return read_json(await request_upload(client, content or encode_image(), purpose=purpose))["path"]
