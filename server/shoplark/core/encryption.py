"""Encrypts stored values and short-lived tokens, and hashes values that are only ever compared."""

import hmac
from datetime import timedelta
from typing import TypeVar

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from pydantic import BaseModel

from shoplark.settings import Settings

ModelT = TypeVar("ModelT", bound=BaseModel)


def build_cipher(settings: Settings) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.encryption_keys.get_secret_value().split(",")])


def encrypt_text(text: str, settings: Settings) -> bytes:
    return build_cipher(settings).encrypt(text.encode())


def decrypt_text(ciphertext: bytes, settings: Settings) -> str:
    return build_cipher(settings).decrypt(ciphertext).decode()


def encrypt_token(content: BaseModel, settings: Settings) -> str:
    """Return a URL-safe token that a client can hand back but can neither read nor alter."""
    return encrypt_text(content.model_dump_json(), settings).decode()


def decrypt_token(
    token: str, content_type: type[ModelT], lifetime: timedelta, settings: Settings
) -> ModelT | None:
    """Return the content of `token`, or None if it is forged, of another type or older than `lifetime`."""
    try:
        content = build_cipher(settings).decrypt(token, ttl=int(lifetime.total_seconds()))
        return content_type.model_validate_json(content)
    except (InvalidToken, ValueError):
        return None


def hash_with_secret(value: str, settings: Settings) -> bytes:
    """Return a keyed hash, so that a short `value` cannot be guessed from a database dump."""
    return hmac.digest(settings.jwt_secret.get_secret_value().encode(), value.encode(), "sha256")
