"""Packs a user's data as a ZIP file: a page to read, the same data as JSON, and the photos."""

from datetime import datetime
from enum import StrEnum
from html import escape
from io import BytesIO
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json

Tables = dict[str, list[dict[str, Any]]]

PAGE_START = """<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>Your Shoplark data</title>
<style>
  body { max-width: 60rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui, sans-serif; }
  section { margin-top: 2rem; border-top: 2px solid; overflow-x: auto; }
  th, td { padding: 0.25rem 1.5rem 0.25rem 0; text-align: left; }
  img { max-width: 100%; margin-top: 2rem; }
</style><h1>Your Shoplark data</h1>"""


def format_heading(name: str) -> str:
    return name.replace("_", " ").capitalize()


def format_value(value: object) -> str:
    if isinstance(value, datetime):
        return f"{value:%Y-%m-%d %H:%M %Z}"
    if isinstance(value, StrEnum):
        return format_heading(value)
    return "" if value is None else escape(str(value))


def render_table(name: str, rows: list[dict[str, Any]]) -> str:
    header = "".join(f"<th>{format_heading(column_name)}</th>" for column_name in rows[0])
    body = "".join(
        "<tr>" + "".join(f"<td>{format_value(value)}</td>" for value in row.values()) + "</tr>"
        for row in rows
    )
    return f"<h2>{format_heading(name)}</h2><table><tr>{header}</tr>{body}</table>"


def build_archive(sections: list[Tables], photos: list[bytes]) -> bytes:
    """This is CPU-bound: call it in a worker thread."""
    photos_by_name = {f"id-photo-{number}.jpg": photo for number, photo in enumerate(photos, 1)}
    page_parts = [PAGE_START]
    for tables in sections:
        page_parts += [
            "<section>",
            *(render_table(name, rows) for name, rows in tables.items() if rows),
            "</section>",
        ]
    page_parts += [f'<img src="{name}" alt="ID photo">' for name in photos_by_name]

    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("your-data.html", "\n".join(page_parts))
        archive.writestr("your-data.json", to_json(sections, indent=2))
        for name, photo in photos_by_name.items():
            archive.writestr(name, photo)
    return output.getvalue()
