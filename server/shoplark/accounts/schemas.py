from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, WithJsonSchema

from shoplark.companies.schemas import MembershipResponse
from shoplark.core.schemas import Name, NormalizeText, Schema, limit_text
from shoplark.employees.identifiers import TypedNumber, strip_separators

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


class EmailRequest(Schema):
    email: Email


class ResetPasswordRequest(EmailRequest):
    code: Annotated[TypedNumber, AfterValidator(strip_separators)]
    new_password: NewPassword


class ConfirmedRequest(Schema):
    password: Password | None = Field(
        default=None, description="The caller's password. An account without one needs a recent sign-in."
    )


class ChangePasswordRequest(ConfirmedRequest):
    new_password: NewPassword


class SocialSignInRequest(Schema):
    provider: str = Field(max_length=100)
    code: str = Field(max_length=4000)
    code_verifier: str = Field(max_length=128)


class LinkIdentityRequest(Schema):
    link_token: str = Field(max_length=2000)
    password: Password


class ProviderOption(Schema):
    id: str
    name: str


class AuthOptionsResponse(Schema):
    can_send_mail: bool
    providers: list[ProviderOption]


class RefreshTokenRequest(Schema):
    refresh_token: str = Field(max_length=2000)


class TokenResponse(Schema):
    access_token: str
    refresh_token: str


class AccountResponse(Schema):
    id: UUID
    email: str
    full_name: str
    has_password: bool
    deletion_due_at: datetime | None = Field(description="Set while the user's deletion request is open.")
    is_erased: bool = Field(
        default=False, description="The session can only send queued items. Send them, then sign out."
    )
    memberships: list[MembershipResponse]
    former_company_ids: list[UUID] = Field(
        description="Companies that have deactivated the user, but still accept items queued before that."
    )
