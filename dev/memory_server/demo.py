"""The demo company's stores, staff and stocked products, without any history."""

from dev.memory_server.accounts import add_company, add_store
from dev.memory_server.state import State, User
from dev.memory_server.stock import StockChange, add_product, receive_opening_stock
from dev.server.demo.company import DEMO_COMPANY, DEMO_LOGINS, PRODUCT_ROWS, build_product_request
from shoplark.core.permissions import Role


def create_demo_state() -> State:
    state = State()
    company = add_company(state, DEMO_COMPANY)
    store_ids = {name: add_store(company, name).id for name in ("Market Street", "Harbor")}
    for login in DEMO_LOGINS["users"]:
        user = User(login["email"], DEMO_LOGINS["password"], login["fullName"])
        if login.get("application", "approved") == "approved":
            user.company, user.role, user.store_id = (
                company,
                Role(login["role"]),
                store_ids.get(login["store"]),
            )
        state.users[user.id] = user
    for row in PRODUCT_ROWS:
        product = add_product(company, build_product_request(row))
        for warehouse_id in company.warehouses:
            receive_opening_stock(
                company, StockChange(product.id, warehouse_id, int(row["restock_qty"] or 0))
            )
    return state
