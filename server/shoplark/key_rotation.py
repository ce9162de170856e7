"""Encrypts all stored ciphertext again with the first key: `python -m shoplark.key_rotation`."""

import asyncio

from sqlalchemy import select, update

from shoplark.core.database import create_engine
from shoplark.core.encryption import build_cipher
from shoplark.employees.models import Profile
from shoplark.files.models import File, FilePurpose
from shoplark.settings import Settings

PROFILES, FILES = Profile.__table__.c, File.__table__.c
# Each column with the condition under which it holds ciphertext.
ENCRYPTED_COLUMNS = [
    (PROFILES.encrypted_id_number, PROFILES.encrypted_id_number.is_not(None)),
    (PROFILES.encrypted_bank_account, PROFILES.encrypted_bank_account.is_not(None)),
    (FILES.content, FILES.purpose == FilePurpose.id_photo),
    (FILES.thumbnail, FILES.purpose == FilePurpose.id_photo),
]


async def rotate_encrypted_values(settings: Settings) -> int:
    """Return the number of values rewritten. Each has its own transaction, so the server can keep running."""
    cipher = build_cipher(settings)
    engine = create_engine(settings.database_url)
    value_count = 0
    async with engine.connect() as connection:
        for column, is_encrypted in ENCRYPTED_COLUMNS:
            id_column = column.table.c.id
            for row_id in await connection.scalars(select(id_column).where(is_encrypted)):
                locked_value = select(column).where(id_column == row_id).with_for_update(key_share=True)
                if ciphertext := await connection.scalar(locked_value):
                    await connection.execute(
                        update(column.table)
                        .where(id_column == row_id)
                        .values({column: cipher.rotate(ciphertext)})
                    )
                    value_count += 1
                await connection.commit()
    await engine.dispose()
    return value_count


if __name__ == "__main__":
    print(f"Encrypted {asyncio.run(rotate_encrypted_values(Settings()))} values with the first key.")
