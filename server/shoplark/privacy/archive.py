"""Streams a user's data as a ZIP file: all of it as JSON, a page to read, and the photos."""

import time
from collections.abc import AsyncIterator
from typing import IO, cast
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from pydantic_core import to_json

from shoplark.privacy.export_page import MAX_TABLE_ROWS, Records, render_page

Table = AsyncIterator[Records]  # No batch is empty.
Tables = dict[str, Table]


class ChunkBuffer:
    """A file that cannot seek, so ZipFile never goes back to change bytes that have been sent."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, chunk: bytes) -> int:
        self.chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def take_bytes(self) -> bytes:
        content, self.chunks = b"".join(self.chunks), []
        return content


async def stream_json(sections: list[Tables], previews: list[dict[str, Records]]) -> AsyncIterator[bytes]:
    """Yield `sections` as one JSON array, and append each section's first records to `previews`."""
    yield b"["
    for section_index, tables in enumerate(sections):
        yield b",\n{" if section_index else b"\n{"
        previews.append({})
        for table_index, (name, batches) in enumerate(tables.items()):
            yield (b",\n" if table_index else b"\n") + to_json(name) + b": ["
            preview = previews[-1].setdefault(name, [])
            async for records in batches:
                yield (b"," if preview else b"") + to_json(records, indent=2).removeprefix(b"[").removesuffix(
                    b"\n]"
                )
                preview += records[: MAX_TABLE_ROWS + 1 - len(preview)]
            yield b"\n]"
        yield b"\n}"
    yield b"\n]\n"


async def stream_archive(sections: list[Tables], photos: list[bytes]) -> AsyncIterator[bytes]:
    photos_by_name = {f"id-photo-{number}.jpg": photo for number, photo in enumerate(photos, 1)}
    previews: list[dict[str, Records]] = []
    buffer = ChunkBuffer()
    json_entry = ZipInfo("your-data.json", time.localtime()[:6])
    json_entry.compress_type = ZIP_DEFLATED
    with ZipFile(cast(IO[bytes], buffer), "w", ZIP_DEFLATED) as archive:
        with archive.open(json_entry, "w") as json_file:
            async for chunk in stream_json(sections, previews):
                json_file.write(chunk)
                yield buffer.take_bytes()
        archive.writestr("your-data.html", render_page(previews, photos_by_name))
        for name, photo in photos_by_name.items():
            archive.writestr(name, photo)
    yield buffer.take_bytes()
