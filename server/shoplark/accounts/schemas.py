from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, WithJsonSchema

from shoplark.companies.schemas import MembershipResponse
from shoplark.core.schemas import Name, NormalizeText, Schema, limit_text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72  # The input limit of bcrypt.


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter an email address such as you@example.com.") from error


def check_password_size(value: str) -> str:
    if len(value.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"That password is too long. Use at most {MAX_PASSWORD_BYTES} letters, or fewer with accents."
        )
    return value


def check_password_length(value: str) -> str:
    if len(value) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    return value


Email = Annotated[
    str,
    limit_text(254),
    AfterValidator(normalize_email),
    WithJsonSchema({"type": "string", "format": "email"}),
]
Password = Annotated[str, Field(min_length=1), NormalizeText, AfterValidator(check_password_size)]
NewPassword = Annotated[Password, AfterValidator(check_password_length)]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    full_name: Name


class SignInRequest(Schema):
    email: Email
    password: Password


class RefreshTokenRequest(Schema):
    refresh_token: str = Field(max_length=2000)


class TokenResponse(Schema):
    access_token: str
    refresh_token: str


class AccountResponse(Schema):
    id: UUID
    email: str
    full_name: str
    memberships: list[MembershipResponse]
