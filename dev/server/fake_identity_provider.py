"""An OpenID Connect provider that signs in whoever types a name and an email address."""

import secrets
from datetime import timedelta
from typing import Annotated, Any, NamedTuple
from urllib.parse import urlencode

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI, Form
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from jwt.algorithms import RSAAlgorithm

from dev.server.pages import render_page
from shoplark.accounts.oidc import hash_base64url
from shoplark.core.time import get_current_time
from shoplark.settings import IdentityProviderSettings

# The API reaches this host in process. A browser reaches the same routes under /dev/identity.
ISSUER = "https://identity.invalid"
KEY_ID = "development"
PROVIDER_SETTINGS = IdentityProviderSettings(
    id="demo", name="Demo ID", issuer=ISSUER, client_id="shoplark", client_secret="development-only"
)
SIGN_IN_FORM = """<form method="post">
    <label>Name <input name="name" value="Robin Okafor" required></label>
    <label>Email <input name="email" type="email" value="robin@example.com" required></label>
    <button>Sign in</button>
</form>"""


class Grant(NamedTuple):
    code_challenge: str
    id_token: str


class FakeIdentityProvider:
    def __init__(self, browser_url: str) -> None:
        self.browser_url = browser_url
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.grants_by_code: dict[str, Grant] = {}
        self.app = FastAPI(openapi_url=None)
        self.app.get("/.well-known/openid-configuration")(self.get_metadata)
        self.app.get("/keys")(self.get_keys)
        self.app.get("/authorize")(self.show_sign_in_form)
        self.app.post("/authorize")(self.authorize_user)
        self.app.post("/token")(self.exchange_code)

    def get_metadata(self) -> dict[str, str]:
        return {
            "issuer": ISSUER,
            "authorization_endpoint": f"{self.browser_url}/authorize",
            "token_endpoint": f"{ISSUER}/token",
            "jwks_uri": f"{ISSUER}/keys",
        }

    def get_keys(self) -> dict[str, Any]:
        return {"keys": [RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True) | {"kid": KEY_ID}]}

    def show_sign_in_form(self) -> HTMLResponse:
        return render_page("Demo ID", SIGN_IN_FORM)

    def authorize_user(
        self,
        name: Annotated[str, Form()],
        email: Annotated[str, Form()],
        redirect_uri: str,
        state: str,
        nonce: str,
        code_challenge: str,
    ) -> RedirectResponse:
        now = get_current_time()
        claims = {
            "iss": ISSUER,
            "aud": PROVIDER_SETTINGS.client_id,
            "sub": hash_base64url(email),
            "iat": now,
            "exp": now + timedelta(minutes=5),
            "nonce": nonce,
            "name": name,
            "email": email,
            "email_verified": True,
        }
        code = secrets.token_urlsafe()
        self.grants_by_code[code] = Grant(code_challenge, self.sign_id_token(claims))
        return RedirectResponse(f"{redirect_uri}?{urlencode({'code': code, 'state': state})}", 303)

    def sign_id_token(self, claims: dict[str, Any]) -> str:
        return jwt.encode(claims, self.private_key, "RS256", headers={"kid": KEY_ID})

    def exchange_code(
        self, code: Annotated[str, Form()], code_verifier: Annotated[str, Form()]
    ) -> JSONResponse:
        grant = self.grants_by_code.pop(code, None)
        if grant is None or grant.code_challenge != hash_base64url(code_verifier):
            return JSONResponse({"error": "invalid_grant"}, 400)
        return JSONResponse(
            {"id_token": grant.id_token, "access_token": secrets.token_urlsafe(), "token_type": "Bearer"}
        )
