"""bcrypt, run in a worker thread so that hashing does not block the event loop."""

import asyncio

import bcrypt

from shoplark.settings import Settings


async def hash_password(password: str, settings: Settings) -> str:
    salt = bcrypt.gensalt(settings.bcrypt_rounds)
    return (await asyncio.to_thread(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())
