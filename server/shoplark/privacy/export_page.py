"""Renders a user's data as a page to read."""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from html import escape
from typing import Any

Records = list[dict[str, Any]]

MAX_TABLE_ROWS = 1000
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


def render_table(name: str, records: Records) -> str:
    header = "".join(f"<th>{format_heading(column_name)}</th>" for column_name in records[0])
    body = "".join(
        "<tr>" + "".join(f"<td>{format_value(value)}</td>" for value in record.values()) + "</tr>"
        for record in records[:MAX_TABLE_ROWS]
    )
    is_truncated = len(records) > MAX_TABLE_ROWS
    note = (
        f"<p>These are the first {MAX_TABLE_ROWS:,}. All are in your-data.json.</p>" if is_truncated else ""
    )
    return f"<h2>{format_heading(name)}</h2>{note}<table><tr>{header}</tr>{body}</table>"


def render_page(sections: Iterable[dict[str, Records]], photo_names: Iterable[str]) -> str:
    parts = [PAGE_START]
    for tables in sections:
        parts += [
            "<section>",
            *(render_table(name, records) for name, records in tables.items() if records),
            "</section>",
        ]
    parts += [f'<img src="{name}" alt="ID photo">' for name in photo_names]
    return "\n".join(parts)
