import pytest
from starlette.testclient import TestClient, WebSocketDenialResponse

from shoplark.app import create_app
from tests.support.api import Api, read_refusal

INDEX_HTML = "<title>Shoplark</title>"


@pytest.fixture
def web_client(settings, tmp_path):
    web_directory = tmp_path / "web"
    web_directory.mkdir()
    (web_directory / "index.html").write_text(INDEX_HTML)
    (web_directory / "main.js").write_text("export {};")
    (tmp_path / "outside.txt").write_text("private")
    return Api(create_app(settings.model_copy(update={"web_directory": web_directory}))).create_client()


async def test_cleartext_request_is_refused(owner):
    assert read_refusal(await owner.get("http://shoplark.test/me")) == (403, "https_required")


def test_cleartext_socket_is_refused(app):
    with pytest.raises(WebSocketDenialResponse) as denial, TestClient(app).websocket_connect("/live"):
        pass

    assert read_refusal(denial.value) == (403, "https_required")


async def test_health_check_is_answered_over_cleartext(api):
    response = await api.create_client().get("http://shoplark.test/health")

    assert response.json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/app/", "/me", "/unknown"])
async def test_response_carries_the_security_headers(web_client, path):
    headers = (await web_client.get(path)).headers

    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert headers["Content-Security-Policy"].startswith("default-src 'self';")
    assert headers["X-Content-Type-Options"] == "nosniff"


async def test_root_redirects_to_the_web_app(web_client):
    assert (await web_client.get("/")).headers["Location"] == "/app/"


async def test_api_response_is_not_cacheable(owner):
    assert (await owner.get("/me")).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("method", "path", "expected_refusal"),
    [("GET", "/app/", (404, "not_found")), ("DELETE", "/sales", (405, "method_not_allowed"))],
)
async def test_routing_error_has_the_refusal_shape(api, method, path, expected_refusal):
    assert read_refusal(await api.create_client().request(method, path)) == expected_refusal


@pytest.mark.parametrize("path", ["/app", "/app/", "/app/sales/history"])
async def test_desktop_route_is_served_the_index_page(web_client, path):
    response = await web_client.get(path, headers={"Accept": "text/html"}, follow_redirects=True)

    assert response.text == INDEX_HTML


async def test_desktop_asset_is_served_with_its_media_type(web_client):
    response = await web_client.get("/app/main.js")

    assert "javascript" in response.headers["Content-Type"]


@pytest.mark.parametrize("path", ["/app/missing.js", "/app/%2e%2e/outside.txt", "/app/%00.js"])
async def test_file_that_is_not_in_the_web_directory_is_not_found(web_client, path):
    assert read_refusal(await web_client.get(path)) == (404, "not_found")
