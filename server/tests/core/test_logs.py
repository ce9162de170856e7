import json
import logging

import pytest

from shoplark.core.logs import JsonFormatter


@pytest.fixture
def json_log(caplog):
    caplog.set_level(logging.INFO, "shoplark")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


async def test_request_is_logged_under_the_id_in_its_response(owner, json_log):
    response = await owner.get("/products")

    entry = json.loads(json_log.text)
    assert (entry["route"], entry["status"], entry["requestId"]) == (
        "list_products",
        200,
        response.headers["X-Request-Id"],
    )


async def test_log_omits_the_path_and_query(owner, json_log):
    await owner.get("/products/nia-bello", params={"search": "nia-bello"})

    assert json.loads(json_log.text)["status"] == 422
    assert "nia-bello" not in json_log.text


def test_log_omits_the_message_of_an_exception(json_log):
    logging.getLogger("shoplark").error("Job failed", exc_info=ValueError("nia@example.com"))

    assert json.loads(json_log.text)["exception"] == "ValueError"
    assert "nia@example.com" not in json_log.text
