"""One person with a unique value in every personal field, who uses every feature.

To cover a new feature, add its personal text to `SENTINELS` and a step to `FEATURE_STEPS`.
"""

from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from shoplark.accounts.models import PasswordReset, User
from shoplark.core.date_range import DAY, get_month
from shoplark.core.time import get_current_time
from tests.support.activities import create_published_activity
from tests.support.api import PASSWORD, check_no_content, get_json, read_json
from tests.support.cash_drawers import add_movement, close_drawer, open_drawer
from tests.support.finance import create_payable, pay_payable
from tests.support.hiring import (
    approve_applicant,
    create_applicant,
    reject_applicant,
    request_rejection,
    request_reveal,
)
from tests.support.images import encode_image, upload_photo
from tests.support.privacy import erase_open_request, submit_deletion_by_owner
from tests.support.refunds import refund_sale
from tests.support.requests import build_product_request
from tests.support.shop import Shop, request_void
from tests.support.social import request_social_sign_in

SENTINELS = {
    "email": "sentinel-email@example.com",
    "account_name": "sentinel-account-name",
    "provider_subject": "sentinel-provider-subject",
    "application_name": "sentinel-application-name",
    "changed_name": "sentinel-changed-name",
    "phone": "+1 555 019 7351",
    "changed_phone": "+1 555 019 8462",
    # Only the last four characters of a number, so that its masked form matches too.
    "id_number": "ZUIL",
    "bank_account": "ZULI",
    "changed_bank_account": "ZILU",
    "reject_reason": "sentinel-reject-reason",
    "device_id": "sentinel-device-id",
    "correction_reason": "sentinel-correction-reason",
    "leave_reason": "sentinel-leave-reason",
    "leave_reject_reason": "sentinel-leave-reject-reason",
    "paid_item_label": "sentinel-paid-item-label",
    "draft_item_label": "sentinel-draft-item-label",
}


async def apply_to_shop(shop, person):
    await create_applicant(
        shop,
        person,
        fullName=SENTINELS["application_name"],
        phone=SENTINELS["phone"],
        idNumber=f"73914821{SENTINELS['id_number']}",
        bankAccount=f"00012345{SENTINELS['bank_account']}",
        photoPath=await upload_photo(person, encode_image(size=(640, 400), color="teal"), purpose="id_photo"),
    )


async def change_own_details(shop, person):
    details = {
        "fullName": SENTINELS["changed_name"],
        "phone": SENTINELS["changed_phone"],
        "bankAccount": f"00067890{SENTINELS['changed_bank_account']}",
    }
    check_no_content(await person.patch("/me/employee", json=details))
    read_json(await request_reveal(shop.owner, person, "bankAccount"))


async def receive_new_terms(shop, person):
    await shop.update_employee(person, annualLeaveDays=20)
    await shop.set_pay_rate(person, "2025-06-01", hourlyRate="18.00")


async def manage_stock(shop, person):
    request = build_product_request(category="Tea", photoPath=await upload_photo(person))
    product = read_json(await person.post("/products", json=request))
    for kind, qty in [("receive", 10), ("damage", 1), ("count", 8)]:
        read_json(await person.post("/stock-moves", json=shop.build_adjustment_request(kind, product, qty)))


async def sell_products(shop, person):
    product = await shop.create_product(stock_qty=10)
    await shop.create_sale(product, client=person)
    await shop.create_sale(product, client=person, isQueued=True, authorId=shop.owner.account["id"])
    read_json(await request_void(person, await shop.create_sale(product, client=person)))


async def handle_cash(shop, person):
    await shop.update_store(usesCashDrawer=True)
    drawer = await open_drawer(person, shop.store)
    await refund_sale(person, await shop.create_sale(await shop.create_product(stock_qty=1)))
    await add_movement(person, drawer, "out", "5.00")
    await close_drawer(person, drawer, "95.00")


async def get_employee_id(person):
    return (await get_json(person, "/me/employee"))["id"]


async def get_today(shop):
    return date.fromisoformat((await shop.get_dashboard())["today"])


async def work_shift(shop, person):
    now = get_current_time()
    period = {
        "storeId": shop.store["id"],
        "employeeId": await get_employee_id(person),
        "start": (now - timedelta(minutes=30)).isoformat(),
        "end": (now - timedelta(minutes=10)).isoformat(),
    }
    read_json(await shop.owner.post("/shifts", json=period))
    week = {"storeId": shop.store["id"], "weekStart": str(await get_today(shop))}
    read_json(await shop.owner.post("/schedule/publish", json=week))
    correction = period | {"id": str(uuid4()), "reason": SENTINELS["correction_reason"]}
    check_no_content(await shop.owner.post("/clock-corrections", json=correction))
    for kind in ("in", "out"):
        event = {"id": str(uuid4()), "storeId": shop.store["id"], "kind": kind}
        read_json(await person.post("/clock-events", json=event | {"deviceId": SENTINELS["device_id"]}))


async def request_leave(shop, person):
    today = await get_today(shop)
    request = {
        "type": "sick",
        "from": str(today + 7 * DAY),
        "to": str(today + 13 * DAY),
        "reason": SENTINELS["leave_reason"],
    }
    leave = read_json(await person.post("/leave", json=request))
    rejection = {"reason": SENTINELS["leave_reject_reason"]}
    read_json(await shop.owner.post(f"/leave/{leave['id']}/reject", json=rejection))


async def add_bonus(shop, person, day, label):
    """Return the path of the draft run that contains `day`."""
    run = read_json(await shop.owner.post("/payroll-runs", json={"periodStart": str(get_month(day).first)}))
    item = {"id": str(uuid4()), "employeeId": await get_employee_id(person), "kind": "bonus", "amount": "50"}
    check_no_content(await shop.owner.post(f"/payroll-runs/{run['id']}/items", json=item | {"label": label}))
    return f"/payroll-runs/{run['id']}"


async def receive_pay(shop, person):
    month_start = get_month(await get_today(shop)).first
    run_path = await add_bonus(shop, person, month_start - DAY, SENTINELS["paid_item_label"])
    read_json(await shop.owner.post(f"{run_path}/finalize"))
    await add_bonus(shop, person, month_start, SENTINELS["draft_item_label"])


async def transfer_ownership(shop, owner, new_owner):
    request = {"storeId": shop.store["id"], "password": PASSWORD}
    check_no_content(await owner.post(f"{new_owner.employee_path}/transfer-ownership", json=request))


async def act_as_owner(shop, person):
    await transfer_ownership(shop, shop.owner, person)
    own_shop = Shop(shop.api, person, shop.company, shop.store)
    await own_shop.add_store()
    await approve_applicant(own_shop, await create_applicant(own_shop))
    applicant = await create_applicant(own_shop)
    await reject_applicant(own_shop, applicant)
    await submit_deletion_by_owner(own_shop, applicant)
    await erase_open_request(own_shop)
    await create_published_activity(own_shop, await own_shop.create_product(stock_qty=10))
    await pay_payable(person, await create_payable(person))
    await transfer_ownership(shop, person, shop.owner)


# Each step is called with the shop and the person, who is a manager of its first store.
FEATURE_STEPS = [
    change_own_details,
    receive_new_terms,
    manage_stock,
    sell_products,
    handle_cash,
    work_shift,
    request_leave,
    receive_pay,
    act_as_owner,
]


async def create_account(api, provider):
    """Return a user with a password, a linked provider and a pending password reset."""
    person = await api.sign_up(full_name=SENTINELS["account_name"], email=SENTINELS["email"])
    provider.claim_overrides = {"email": SENTINELS["email"], "sub": SENTINELS["provider_subject"]}
    link_token = (await request_social_sign_in(api, provider)).json()["details"]["linkToken"]
    read_json(await person.post("/auth/social/link", json={"linkToken": link_token, "password": PASSWORD}))
    check_no_content(await person.post("/auth/password-reset", json={"email": SENTINELS["email"]}))
    return person


async def collect_sentinels(api, person):
    """Return `SENTINELS` as bytes, with the photos and hashes that the server derived from the input."""
    hashes = await api.execute_statement(
        select(User.password_hash, PasswordReset.code_hash)
        .join(PasswordReset)
        .where(User.id == UUID(person.account["id"]))
    )
    password_hash, reset_code_hash = hashes.one()
    photo_path = person.application["photoPath"]
    return {name: value.encode() for name, value in SENTINELS.items()} | {
        "password_hash": password_hash.encode(),
        "reset_code_hash": reset_code_hash,
        "photo": (await person.get(photo_path)).content,
        "thumbnail": (await person.get(photo_path, params={"size": "thumbnail"})).content,
    }


async def use_every_feature(shop, other_shop, provider):
    """Return a manager of `shop` whom `other_shop` has rejected, with their values in `sentinels`."""
    person = await create_account(shop.api, provider)
    await apply_to_shop(other_shop, person)
    read_json(await request_rejection(other_shop, person, SENTINELS["reject_reason"]))
    await apply_to_shop(shop, person)
    await approve_applicant(shop, person, role="manager")
    for run_step in FEATURE_STEPS:
        await run_step(shop, person)
    person.sentinels = await collect_sentinels(shop.api, person)
    return person
