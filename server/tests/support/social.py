"""Plays the app and its browser in a social sign-in. Every request stays in this process."""

import jwt
from httpx2 import URL, ASGITransport, AsyncClient, MockTransport

from dev.server.fake_identity_provider import ISSUER, KEY_ID, PROVIDER_SETTINGS, FakeIdentityProvider
from shoplark.accounts.oidc import hash_base64url
from shoplark.accounts.social_routes import PHONE_REDIRECT_URI

EMAIL = "robin@example.com"
CODE_VERIFIER = "v" * 43
METADATA_PATH = "/.well-known/openid-configuration"
SIGN_IN_FAILED = (401, "social_sign_in_failed")


class ConfigurableProvider(FakeIdentityProvider):
    """Tests set the attributes. A claim overridden with None is left out of the ID token."""

    def __init__(self):
        super().__init__(ISSUER)
        self.claim_overrides = {}
        self.signing_options = {"key": self.private_key, "algorithm": "RS256", "headers": {"kid": KEY_ID}}
        self.responses_by_path = {}
        self.requests_by_path = {}
        self.http_client = AsyncClient(transport=MockTransport(self.handle_request))

    def sign_id_token(self, claims):
        claims = {name: value for name, value in (claims | self.claim_overrides).items() if value is not None}
        return jwt.encode(claims, **self.signing_options)

    async def handle_request(self, request):
        self.requests_by_path[request.url.path] = request
        response = self.responses_by_path.get(request.url.path)
        if isinstance(response, Exception):
            raise response
        return response or await ASGITransport(self.app).handle_async_request(request)


def read_redirect(response):
    assert response.is_redirect, response.text
    return URL(response.headers["Location"])


async def request_authorization(api, **overrides):
    parameters = {
        "client_id": PROVIDER_SETTINGS.id,
        "redirect_uri": PHONE_REDIRECT_URI,
        "state": "app state",
        "code_challenge": hash_base64url(CODE_VERIFIER),
    }
    return await api.create_client().get("/auth/social/authorize", params=parameters | overrides)


async def authorize_in_browser(api, provider, **overrides):
    """Return the URL at which the browser arrives back in the app."""
    provider_url = read_redirect(await request_authorization(api, **overrides))
    response = await provider.http_client.post(provider_url, data={"name": "Robin Okafor", "email": EMAIL})
    return read_redirect(await api.create_client().get(read_redirect(response)))


async def build_social_request(api, provider):
    app_url = await authorize_in_browser(api, provider)
    return {"provider": PROVIDER_SETTINGS.id, "code": app_url.params["code"], "codeVerifier": CODE_VERIFIER}


async def request_social_sign_in(api, provider, **overrides):
    return await api.create_client().post(
        "/auth/social", json=await build_social_request(api, provider) | overrides
    )


async def sign_in_with_provider(api, provider):
    return await api.start_session("/auth/social", await build_social_request(api, provider))
