"""Server configuration, read from environment variables and `.env`."""

from pydantic import DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the configuration that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    database_pool_size: int = Field(default=10, ge=1)
    require_https: bool = True
    web_directory: DirectoryPath | None = None
