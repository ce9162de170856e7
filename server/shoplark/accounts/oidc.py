"""An OpenID Connect relying party: the code flow with PKCE, through this server's one redirect address."""

import base64
import hashlib
import logging
from dataclasses import dataclass
from typing import Any

import jwt
from httpx2 import URL, AsyncClient, HTTPError
from pydantic import BaseModel, Field, ValidationError

from shoplark.accounts.schemas import Email
from shoplark.core.errors import UnauthorizedError, UnavailableError
from shoplark.core.schemas import OptionalName
from shoplark.settings import IdentityProviderSettings

logger = logging.getLogger(__name__)

SIGNING_ALGORITHMS = ["RS256", "PS256", "ES256"]
CLOCK_LEEWAY_SECONDS = 30


class ProviderMetadata(BaseModel):
    authorization_endpoint: str
    token_endpoint: str
    jwks_uri: str
    token_endpoint_auth_methods_supported: list[str] = ["client_secret_basic"]


class IdentityClaims(BaseModel):
    issuer: str = Field(alias="iss")
    subject: str = Field(alias="sub")
    nonce: str
    email: Email
    email_verified: bool = False
    name: OptionalName = None


class SocialSignInError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("social_sign_in_failed", "That sign-in couldn’t be verified. Try again.")


def hash_base64url(text: str) -> str:
    """The S256 transformation of PKCE."""
    return base64.urlsafe_b64encode(hashlib.sha256(text.encode()).digest()).decode().rstrip("=")


@dataclass(frozen=True)
class OidcClient:
    """The nonce is the hash of the code challenge, which binds an ID token to the verifier without state."""

    provider: IdentityProviderSettings
    redirect_uri: str
    http_client: AsyncClient

    async def build_authorization_url(self, *, state: str, code_challenge: str) -> str:
        parameters = {
            "response_type": "code",
            "client_id": self.provider.client_id,
            "redirect_uri": self.redirect_uri,
            "scope": "openid email profile",
            # On a shared device, the provider's cookie must not sign the previous person in again.
            "prompt": "login",
            "state": state,
            "nonce": hash_base64url(code_challenge),
            "code_challenge": code_challenge,
            "code_challenge_method": "S256",
        }
        return str(URL((await self.fetch_metadata()).authorization_endpoint).copy_merge_params(parameters))

    async def exchange_code(self, code: str, code_verifier: str) -> IdentityClaims:
        metadata = await self.fetch_metadata()
        id_token = await self.fetch_id_token(metadata, code, code_verifier)
        key_set = await self.fetch_json("GET", metadata.jwks_uri)
        try:
            payload = jwt.decode(
                id_token,
                jwt.PyJWKSet.from_dict(key_set)[jwt.get_unverified_header(id_token).get("kid", "")],
                SIGNING_ALGORITHMS,
                audience=self.provider.client_id,
                issuer=self.provider.issuer,
                leeway=CLOCK_LEEWAY_SECONDS,
                options={"require": ["exp", "iat", "sub"]},
            )
            claims = IdentityClaims.model_validate(payload)
        except (jwt.PyJWTError, KeyError, ValidationError) as error:
            logger.warning("ID token of provider %s rejected: %s", self.provider.id, type(error).__name__)
            raise SocialSignInError from error
        if claims.nonce != hash_base64url(hash_base64url(code_verifier)):
            raise SocialSignInError
        return claims

    async def fetch_id_token(self, metadata: ProviderMetadata, code: str, code_verifier: str) -> str:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": self.redirect_uri,
        }
        client_id, client_secret = self.provider.client_id, self.provider.client_secret.get_secret_value()
        if "client_secret_post" in metadata.token_endpoint_auth_methods_supported:
            form |= {"client_id": client_id, "client_secret": client_secret}
            tokens = await self.fetch_json("POST", metadata.token_endpoint, data=form)
        else:
            tokens = await self.fetch_json(
                "POST", metadata.token_endpoint, data=form, auth=(client_id, client_secret)
            )
        if "id_token" not in tokens:
            logger.warning("Provider %s refused a code with error %r", self.provider.id, tokens.get("error"))
            raise SocialSignInError
        return str(tokens["id_token"])

    async def fetch_metadata(self) -> ProviderMetadata:
        url = f"{self.provider.issuer.rstrip('/')}/.well-known/openid-configuration"
        try:
            return ProviderMetadata.model_validate(await self.fetch_json("GET", url))
        except ValidationError as error:
            raise self.build_outage_error() from error

    async def fetch_json(self, method: str, url: str, **options: Any) -> dict[str, Any]:
        try:
            response = await self.http_client.request(method, url, **options)
            if response.is_server_error:
                response.raise_for_status()
            return dict(response.json())
        except (HTTPError, ValueError, TypeError) as error:
            raise self.build_outage_error() from error

    def build_outage_error(self) -> UnavailableError:
        return UnavailableError(
            "provider_unavailable", f"{self.provider.name} isn’t answering. Try again shortly."
        )
