"""A stand-in for the online product. `/dev/channel/` shows what it has received, and places orders."""

import hmac
import secrets
from collections import defaultdict
from dataclasses import dataclass, field
from enum import StrEnum, auto
from html import escape
from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import FastAPI, Form, Header, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from httpx2 import AsyncClient, ConnectError

from dev.server.pages import render_page
from shoplark.activities.channel_client import sign_body
from shoplark.activities.schemas import ChannelActivity

# The API reaches this host in process. A browser reaches the same routes under /dev/channel.
CHANNEL_ORIGIN = "https://channel.invalid"
CHANNEL_SECRET = "development-only-channel-signing-secret"


class ChannelMode(StrEnum):
    accept = auto()
    unreachable = auto()
    refuse = auto()


@dataclass
class Merchant:
    """What the channel knows of one company."""

    mode: ChannelMode = ChannelMode.accept
    api_key: str = ""
    activities: dict[UUID, ChannelActivity] = field(default_factory=dict)
    last_order: dict[str, Any] = field(default_factory=dict)
    last_response: str = ""

    def store_activity(self, activity: ChannelActivity) -> None:
        """Deliveries can overtake each other, so an older revision is ignored."""
        if activity.revision >= self.activities.get(activity.id, activity).revision:
            self.activities[activity.id] = activity


class FakeOnlineChannel:
    """`api_client` calls the Shoplark API; the entry point sets it once that exists."""

    api_client: AsyncClient

    def __init__(self) -> None:
        self.merchants: defaultdict[UUID, Merchant] = defaultdict(Merchant)
        self.app = FastAPI(openapi_url=None)
        self.app.post("/activities")(self.receive_activity)
        self.app.get("/")(self.show_merchants)
        self.app.post("/merchants/{company_id}")(self.configure_merchant)
        self.app.post("/merchants/{company_id}/orders")(self.send_order)

    async def receive_activity(
        self, request: Request, activity: ChannelActivity, x_shoplark_signature: Annotated[str, Header()]
    ) -> JSONResponse:
        merchant = self.merchants[activity.company_id]
        if merchant.mode is ChannelMode.unreachable:
            raise ConnectError("channel mode is unreachable")
        timestamp = int(x_shoplark_signature.split(",")[0].removeprefix("t="))
        if not hmac.compare_digest(
            x_shoplark_signature, sign_body(await request.body(), timestamp, CHANNEL_SECRET)
        ):
            return JSONResponse({"message": "The signature is wrong."}, 401)
        if merchant.mode is ChannelMode.refuse:
            return JSONResponse({"message": "This offer doesn’t meet our listing rules."}, 422)
        merchant.store_activity(activity)
        return JSONResponse({"externalId": f"offer-{activity.id.hex[-8:]}"})

    async def configure_merchant(
        self, company_id: UUID, mode: Annotated[ChannelMode, Form()], api_key: Annotated[str, Form()] = ""
    ) -> RedirectResponse:
        merchant = self.merchants[company_id]
        merchant.mode, merchant.api_key = mode, api_key.strip() or merchant.api_key
        return RedirectResponse("/dev/channel/", 303)

    async def send_order(
        self,
        company_id: UUID,
        activity_id: Annotated[UUID, Form()],
        action: Annotated[Literal["place", "repeat", "settle"], Form()],
    ) -> RedirectResponse:
        merchant = self.merchants[company_id]
        if action == "place":
            merchant.last_order = {
                "externalRef": f"WEB-{secrets.token_hex(3).upper()}",
                "activityId": str(activity_id),
                "qty": 1,
                "total": str(merchant.activities[activity_id].price),
            }
        path, body = "/integrations/online/orders", merchant.last_order
        if action == "settle":
            path, body = "/integrations/online/settlements", {"externalRefs": [body.get("externalRef")]}
        response = await self.api_client.post(path, json=body, headers={"X-Api-Key": merchant.api_key})
        merchant.last_response = f"POST {path}\n{response.status_code} {response.text}"
        return RedirectResponse("/dev/channel/", 303)

    async def show_merchants(self) -> HTMLResponse:
        for merchant in list(self.merchants.values()):
            await self.pull_activities(merchant)
        sections = [render_merchant(company_id, merchant) for company_id, merchant in self.merchants.items()]
        return render_page("Stand-in online channel", "".join(sections))

    async def pull_activities(self, merchant: Merchant) -> None:
        response = await self.api_client.get(
            "/integrations/online/activities", headers={"X-Api-Key": merchant.api_key}
        )
        for activity in map(ChannelActivity.model_validate, response.json().get("items", [])):
            merchant.store_activity(activity)


def render_merchant(company_id: UUID, merchant: Merchant) -> str:
    mode_buttons = " ".join(f'<button name="mode" value="{mode}">{mode}</button>' for mode in ChannelMode)
    offers = "".join(
        f"""<form method="post" action="merchants/{company_id}/orders">
            <h3>{escape(activity.title)}</h3>
            <p>{activity.status}, {activity.price} {activity.currency}, {activity.sold} of {activity.cap}</p>
            <input type="hidden" name="activity_id" value="{activity.id}">
            <button name="action" value="place">Place an order</button>
            <button name="action" value="repeat">Repeat the last order</button>
            <button name="action" value="settle">Settle the last order</button>
        </form>"""
        for activity in merchant.activities.values()
    )
    return f"""<section><h2>Company {company_id}</h2>
        <form method="post" action="merchants/{company_id}">
            <label>API key <input name="api_key" size="56" value="{escape(merchant.api_key)}"></label>
            <p>Mode: <b>{merchant.mode}</b>. Save the key and set: {mode_buttons}</p>
        </form>
        <pre>{escape(merchant.last_response)}</pre>{offers}</section>"""
