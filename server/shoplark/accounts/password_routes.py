from fastapi import APIRouter, BackgroundTasks, Response

from shoplark.accounts import limits, password_resets, service
from shoplark.accounts.access import AccessClaims, CurrentUser, IdentityCheck
from shoplark.accounts.schemas import ChangePasswordRequest, EmailRequest, ResetPasswordRequest, TokenResponse
from shoplark.core.database import DatabaseSession
from shoplark.core.dependencies import AppRateLimiter, AppSettings, ClientAddress, RequiredMailer
from shoplark.core.mail import try_send_mail

router = APIRouter(tags=["accounts"])


@router.post("/auth/password-reset", status_code=204)
async def request_password_reset(
    request: EmailRequest,
    session: DatabaseSession,
    settings: AppSettings,
    mailer: RequiredMailer,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a reset code. The answer is the same whether or not the email has an account."""
    await rate_limiter.count_attempt(limits.RESET_MAILS_PER_ADDRESS, address)
    await rate_limiter.count_attempt(limits.RESET_MAILS_PER_EMAIL, request.email)
    if mail := await password_resets.create_reset_mail(session, request.email, settings):
        background_tasks.add_task(try_send_mail, mailer, mail)


@router.post("/auth/password-reset/confirm", response_model=TokenResponse)
async def reset_password(
    request: ResetPasswordRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> TokenResponse | Response:
    """Set a new password, revoke every session and start a new one."""
    try:
        async with rate_limiter.count_failures(limits.FAILURES_PER_ADDRESS, address):
            user = await password_resets.reset_password(session, request, settings)
    except password_resets.InvalidResetCodeError as error:
        # The error is returned, not raised, so that the failed attempt is committed.
        return error.build_response()
    await rate_limiter.clear_attempts(limits.PASSWORD_FAILURES_PER_EMAIL, user.email)
    return await service.start_auth_session(session, user.id, settings)


@router.post("/auth/password", status_code=204)
async def change_password(
    request: ChangePasswordRequest,
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    claims: AccessClaims,
    confirm_identity: IdentityCheck,
) -> None:
    """Set a new password and revoke every other session."""
    await confirm_identity(request.password)
    await service.set_password(
        session, user, request.new_password, settings, kept_session_id=claims.auth_session_id
    )
