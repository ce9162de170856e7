import pytest
from pydantic import ValidationError

from shoplark.app import create_app
from shoplark.settings import Settings


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)  # A directory without a `.env` file.
    monkeypatch.setenv("DATABASE_URL", "postgresql://shoplark:hidden@localhost/shoplark")
    monkeypatch.setenv("JWT_SECRET", "hidden" * 6)
    monkeypatch.setenv("ENCRYPTION_KEYS", "hidden" * 7 + "A=")
    monkeypatch.setenv("PUBLIC_URL", "https://shoplark.test")
    monkeypatch.setenv("SMTP_URL", "smtps://shoplark:hidden@mail.invalid")
    monkeypatch.setenv("MAIL_FROM", "shoplark@example.com")


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET", "ENCRYPTION_KEYS", "PUBLIC_URL", "MAIL_FROM"])
def test_server_does_not_start_without_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=f"(?i){name}"):
        create_app()


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "ENCRYPTION_KEYS", "SMTP_URL", "WEB_DIRECTORY"]
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "hidden")

    with pytest.raises(ValidationError, match=name.lower()) as error:
        create_app()

    assert "hidden" not in str(error.value)


def test_settings_representation_holds_no_secret():
    assert "hidden" not in repr(Settings())


@pytest.mark.parametrize(
    ("scheme", "secret", "name"), [("https", "short", "ONLINE_CHANNEL_SECRET"), ("http", "s" * 32, "https")]
)
def test_online_channel_needs_https_and_a_long_secret(monkeypatch, scheme, secret, name):
    monkeypatch.setenv("ONLINE_CHANNEL_URL", f"{scheme}://channel.invalid/activities")
    monkeypatch.setenv("ONLINE_CHANNEL_SECRET", secret)

    with pytest.raises(ValidationError, match=name):
        Settings()
