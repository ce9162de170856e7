"""The fields of a request that a device can make offline and send later."""

from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from shoplark.core.schemas import Schema
from shoplark.core.time import correct_device_time, get_current_time


class QueuedItem(Schema):
    is_queued: bool = Field(
        default=False, description="It has already happened. Only then do the author and times apply."
    )
    author_id: UUID | None = Field(default=None, description="The user who was signed in when it happened.")
    occurred_at: AwareDatetime | None = Field(default=None, description="The device's time when it happened.")
    sent_at: AwareDatetime | None = Field(default=None, description="The device's time at this attempt.")
    last_server_time: AwareDatetime | None = Field(
        default=None, description="The last server time that the device saw before it happened."
    )

    def resolve_time(self) -> datetime:
        now = get_current_time()
        if not self.is_queued or self.occurred_at is None:
            return now
        return correct_device_time(
            occurred_at=self.occurred_at,
            sent_at=self.sent_at or now,
            now=now,
            last_server_time=self.last_server_time,
        )
