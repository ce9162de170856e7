"""Sends an activity to the online channel. The protocol is described in docs/online-channel.md."""

import asyncio
import hmac
from dataclasses import dataclass
from typing import Annotated

from httpx2 import AsyncClient, HTTPError, Response, TimeoutException
from pydantic import Field, ValidationError

from shoplark.activities.schemas import ChannelActivity, ExternalRef
from shoplark.core.schemas import Reason, Schema
from shoplark.core.time import get_current_time
from shoplark.settings import Settings

REQUEST_TIMEOUT_SECONDS = 10
RETRYABLE_CLIENT_STATUSES = (408, 429)


class Acceptance(Schema):
    external_id: Annotated[ExternalRef, Field(coerce_numbers_to_str=True)]


class RefusalBody(Schema):
    message: Reason


@dataclass(frozen=True)
class DeliveryFailure:
    message: str  # For the owner.
    is_refusal: bool = False  # Repeating the request would not help.


def sign_body(body: bytes, timestamp: int, secret: str) -> str:
    digest = hmac.digest(secret.encode(), f"{timestamp}.".encode() + body, "sha256")
    return f"t={timestamp},v1={digest.hex()}"


async def send_activity(
    http_client: AsyncClient, activity: ChannelActivity, settings: Settings
) -> Acceptance | DeliveryFailure:
    body = activity.model_dump_json().encode()
    secret = settings.online_channel_secret.get_secret_value()
    headers = {
        "Content-Type": "application/json",
        "Idempotency-Key": f"{activity.id}:{activity.revision}",
        "X-Shoplark-Signature": sign_body(body, int(get_current_time().timestamp()), secret),
    }
    try:
        # The client's own timeout applies to each read, so a trickling response would outlast it.
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            response = await http_client.post(str(settings.online_channel_url), content=body, headers=headers)
    except (TimeoutError, TimeoutException):
        return DeliveryFailure("The online channel took too long to answer.")
    except HTTPError:
        return DeliveryFailure("The online channel can’t be reached.")
    return interpret_response(response)


def interpret_response(response: Response) -> Acceptance | DeliveryFailure:
    is_refusal = response.is_client_error and response.status_code not in RETRYABLE_CLIENT_STATUSES
    try:
        if response.is_success:
            return Acceptance.model_validate_json(response.content)
        if is_refusal:
            return DeliveryFailure(RefusalBody.model_validate_json(response.content).message, is_refusal=True)
    except ValidationError:
        problem = "refused it without a reason" if is_refusal else "sent an answer that couldn’t be read"
        return DeliveryFailure(f"The online channel {problem}.", is_refusal)
    return DeliveryFailure("The online channel is busy or has a problem.")
