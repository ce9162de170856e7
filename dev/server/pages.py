"""The frame of the stand-ins' HTML pages."""

from fastapi.responses import HTMLResponse

STYLE = """
    body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui; }
    section { margin: 1rem 0; padding: 0 1rem 1rem; border: 1px solid #8886; border-radius: 1rem; }
    pre { white-space: pre-wrap; }
    input, button { margin: 0.25rem 0; padding: 0.5rem; font: inherit; }
    label, label input { display: block; }
"""


def render_page(title: str, body_html: str) -> HTMLResponse:
    return HTMLResponse(
        '<!doctype html><html lang="en"><meta charset="utf-8"><meta name="color-scheme" content="light dark">'
        f'<meta name="viewport" content="width=device-width"><title>{title}</title>'
        f"<style>{STYLE}</style><h1>{title}</h1>{body_html}</html>"
    )
