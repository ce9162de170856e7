"""Server configuration, read from environment variables and `.env`."""

from typing import Annotated, Self

from cryptography.fernet import Fernet
from pydantic import (
    AnyUrl,
    BaseModel,
    DirectoryPath,
    Field,
    HttpUrl,
    SecretStr,
    UrlConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class IdentityProviderSettings(BaseModel):
    """An OpenID Connect provider. `name` completes the button's label: "Continue with <name>"."""

    id: str = Field(pattern=r"^[a-z0-9-]+$")
    name: str
    issuer: str = Field(pattern=r"^https://")
    client_id: str
    client_secret: SecretStr


class DatabaseSettings(BaseSettings):
    """The subset of the configuration that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    encryption_keys: SecretStr
    # The origin at which users reach this server.
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    # Set only if the desktop app is not served by this server.
    desktop_origin: str | None = Field(default=None, pattern=r"^https?://[^/]+$")

    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str = ""
    identity_providers: list[IdentityProviderSettings] = []

    online_channel_url: HttpUrl | None = None
    online_channel_secret: SecretStr = SecretStr("")

    run_jobs: bool = True
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    database_pool_size: int = Field(default=10, ge=1)
    sign_ups_per_hour: int = Field(default=200, ge=1)  # For each IP address.
    require_https: bool = True
    web_directory: DirectoryPath | None = None

    @property
    def desktop_url(self) -> str:
        return f"{self.desktop_origin or self.public_url}/app"

    @field_validator("encryption_keys")
    @classmethod
    def check_encryption_keys(cls, keys: SecretStr) -> SecretStr:
        for key in keys.get_secret_value().split(","):
            Fernet(key)
        return keys

    @model_validator(mode="after")
    def check_online_channel(self) -> Self:
        if self.online_channel_url is None:
            return self
        if len(self.online_channel_secret) < MIN_SECRET_LENGTH:
            raise ValueError(f"ONLINE_CHANNEL_SECRET needs at least {MIN_SECRET_LENGTH} characters")
        if self.require_https and self.online_channel_url.scheme != "https":
            raise ValueError("ONLINE_CHANNEL_URL must use https")
        return self

    @model_validator(mode="after")
    def check_mail_sender(self) -> Self:
        if self.smtp_url is not None and not self.mail_from:
            raise ValueError("MAIL_FROM is required when SMTP_URL is set")
        return self
