"""An OpenID Connect relying party: the code flow with PKCE, through this server's one redirect address."""

import base64
import hashlib
import logging
from dataclasses import dataclass
from typing import Annotated, Any, TypeVar
from urllib.parse import quote_plus

import jwt
from httpx2 import URL, AsyncClient, HTTPError
from pydantic import (
    AliasChoices,
    AnyUrl,
    BaseModel,
    Field,
    HttpUrl,
    UrlConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)

from shoplark.accounts.schemas import Email
from shoplark.core.errors import UnauthorizedError, UnavailableError
from shoplark.core.schemas import OptionalName
from shoplark.settings import IdentityProviderSettings

logger = logging.getLogger(__name__)

SIGNING_ALGORITHMS = ["RS256", "PS256", "ES256"]
CLOCK_LEEWAY_SECONDS = 30
# Google does not offer `prompt=login`.
PROMPTS_BY_ISSUER = {"https://accounts.google.com": "select_account"}

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"])]
ResponseT = TypeVar("ResponseT", bound=BaseModel)


class ProviderMetadata(BaseModel):
    authorization_endpoint: HttpUrl
    token_endpoint: HttpsUrl
    jwks_uri: HttpsUrl
    userinfo_endpoint: HttpsUrl | None = None
    token_endpoint_auth_methods_supported: list[str] = ["client_secret_basic"]


class ProviderKeys(BaseModel):
    keys: list[dict[str, Any]]


class ProviderTokens(BaseModel):
    id_token: str | None = None
    access_token: str = ""
    error: str | None = None


class UserInfo(BaseModel):
    subject: str = Field(alias="sub", pattern=r"^[ -~]{1,255}$")  # Printable ASCII.
    email: Email | None = None
    # Microsoft Entra ID sends the optional claim `xms_edov` instead of `email_verified`.
    email_verified: bool | None = Field(None, validation_alias=AliasChoices("email_verified", "xms_edov"))
    name: OptionalName = None

    @field_validator("email", "email_verified", "name", mode="wrap")
    @classmethod
    def discard_invalid_claim(cls, value: Any, validate_claim: ValidatorFunctionWrapHandler) -> Any:
        try:
            return validate_claim(value)
        except ValidationError:
            return None


class SocialSignInError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("social_sign_in_failed", "That sign-in couldn’t be verified. Try again.")


def hash_base64url(text: str) -> str:
    """The S256 transformation of PKCE."""
    return base64.urlsafe_b64encode(hashlib.sha256(text.encode()).digest()).decode().rstrip("=")


def select_signing_key(keys: list[jwt.PyJWK], id_token: str) -> jwt.PyJWK:
    """Return the key that the header of `id_token` names. `kid` is optional if only one key fits."""
    header = jwt.get_unverified_header(id_token)
    matching_keys = [
        key
        for key in keys
        if header.get("kid") in (None, key.key_id)
        and key.algorithm_name == header.get("alg")
        and key.public_key_use in (None, "sig")
    ]
    if len(matching_keys) != 1:
        raise jwt.InvalidKeyError(f"{len(matching_keys)} keys match the token's kid and alg")
    return matching_keys[0]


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
            # On a shared device, the provider's cookie must not silently sign the previous person in.
            "prompt": PROMPTS_BY_ISSUER.get(self.provider.issuer, "login"),
            "state": state,
            "nonce": hash_base64url(code_challenge),
            "code_challenge": code_challenge,
            "code_challenge_method": "S256",
        }
        metadata = await self.fetch_metadata()
        return str(URL(str(metadata.authorization_endpoint)).copy_merge_params(parameters))

    async def exchange_code(self, code: str, code_verifier: str) -> UserInfo:
        metadata = await self.fetch_metadata()
        tokens = await self.fetch_tokens(metadata, code, code_verifier)
        if tokens.id_token is None:
            logger.warning("Provider %s refused a code with error %r", self.provider.id, tokens.error)
            raise SocialSignInError
        nonce = hash_base64url(hash_base64url(code_verifier))
        claims = self.verify_id_token(tokens.id_token, await self.fetch_keys(metadata), nonce)
        if metadata.userinfo_endpoint is None or (claims.email and claims.email_verified):
            return claims

        # In the code flow, a provider may leave the email claims to its UserInfo endpoint.
        headers = {"Authorization": f"Bearer {tokens.access_token}"}
        user_info = await self.fetch_json(UserInfo, "GET", metadata.userinfo_endpoint, headers=headers)
        if user_info.subject != claims.subject:
            raise SocialSignInError
        return user_info

    def verify_id_token(self, id_token: str, keys: list[jwt.PyJWK], nonce: str) -> UserInfo:
        try:
            payload = jwt.decode(
                id_token,
                select_signing_key(keys, id_token),
                SIGNING_ALGORITHMS,
                audience=self.provider.client_id,
                issuer=self.provider.issuer,
                leeway=CLOCK_LEEWAY_SECONDS,
                options={"require": ["exp", "iat", "nonce"]},
            )
            if payload["nonce"] != nonce or payload.get("azp") not in (None, self.provider.client_id):
                raise jwt.InvalidTokenError("nonce or azp does not match the request")
            return UserInfo.model_validate(payload)
        except (jwt.PyJWTError, ValidationError) as error:
            logger.warning("ID token of provider %s rejected: %s", self.provider.id, type(error).__name__)
            raise SocialSignInError from error

    async def fetch_tokens(self, metadata: ProviderMetadata, code: str, code_verifier: str) -> ProviderTokens:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": self.redirect_uri,
        }
        client_id, client_secret = self.provider.client_id, self.provider.client_secret.get_secret_value()
        credentials = None
        if "client_secret_basic" in metadata.token_endpoint_auth_methods_supported:
            # RFC 6749, section 2.3.1: both values are form-encoded before they are joined.
            credentials = (quote_plus(client_id), quote_plus(client_secret))
        else:
            form |= {"client_id": client_id, "client_secret": client_secret}
        return await self.fetch_json(
            ProviderTokens, "POST", metadata.token_endpoint, data=form, auth=credentials
        )

    async def fetch_keys(self, metadata: ProviderMetadata) -> list[jwt.PyJWK]:
        key_set = await self.fetch_json(ProviderKeys, "GET", metadata.jwks_uri)
        try:
            return jwt.PyJWKSet(key_set.keys).keys
        except jwt.PyJWTError as error:
            raise self.report_outage(error) from error

    async def fetch_metadata(self) -> ProviderMetadata:
        url = f"{self.provider.issuer.rstrip('/')}/.well-known/openid-configuration"
        return await self.fetch_json(ProviderMetadata, "GET", url)

    async def fetch_json(
        self, response_type: type[ResponseT], method: str, url: AnyUrl | str, **options: Any
    ) -> ResponseT:
        try:
            response = await self.http_client.request(method, str(url), **options)
            if response.is_server_error or response.status_code == 429:
                response.raise_for_status()
            return response_type.model_validate_json(response.content)
        except (HTTPError, ValueError) as error:
            raise self.report_outage(error) from error

    def report_outage(self, cause: Exception) -> UnavailableError:
        """Log the type of `cause`, whose text can hold tokens, and return the refusal to raise."""
        logger.warning("Request to provider %s failed with %s", self.provider.id, type(cause).__name__)
        return UnavailableError(
            "provider_unavailable", f"{self.provider.name} isn’t answering. Try again shortly."
        )
