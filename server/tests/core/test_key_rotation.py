from cryptography.fernet import Fernet
from pydantic import SecretStr

from shoplark.key_rotation import rotate_encrypted_values
from tests.support.api import Api, read_json, run_app
from tests.support.hiring import create_applicant, get_own_application, request_reveal
from tests.support.shop import create_shop


async def read_encrypted_values(shop, applicant):
    application = await get_own_application(applicant)
    texts = [
        read_json(await request_reveal(shop.owner, applicant, field)) for field in ("idNumber", "bankAccount")
    ]
    photos = [
        (await shop.owner.get(application["photoPath"], params=params)).raise_for_status().content
        for params in ({}, {"size": "thumbnail"})
    ]
    return texts, photos


async def test_values_are_readable_without_the_old_key_after_rotation(isolated_settings):
    old_key, new_key = isolated_settings.encryption_keys.get_secret_value(), Fernet.generate_key().decode()
    async with run_app(isolated_settings) as app:
        shop = await create_shop(Api(app))
        applicant = await create_applicant(shop)
        expected_values = await read_encrypted_values(shop, applicant)

        await rotate_encrypted_values(
            isolated_settings.model_copy(update={"encryption_keys": SecretStr(f"{new_key},{old_key}")})
        )
        app.state.settings = isolated_settings.model_copy(update={"encryption_keys": SecretStr(new_key)})

        assert await read_encrypted_values(shop, applicant) == expected_values
