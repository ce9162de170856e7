import pytest

from tests.support.api import list_items, read_refusal


@pytest.fixture(autouse=True)
async def create_categorized_products(shop):
    for category in ("Drinks", "Drinks", "Snacks", None):
        await shop.create_product(category=category)


async def get_product_counts(client):
    return {item["name"]: item["productCount"] for item in await list_items(client, "/categories")}


async def test_product_joins_the_existing_spelling_of_its_category(shop, owner):
    await shop.create_product(category="DRINKS")

    assert await get_product_counts(owner) == {"Drinks": 3, "Snacks": 1}


@pytest.mark.parametrize(
    ("new_name", "expected_counts"),
    [
        pytest.param("Tea", {"Tea": 2, "Snacks": 1}, id="rename"),
        pytest.param("DRINKS", {"DRINKS": 2, "Snacks": 1}, id="change case"),
        pytest.param("snacks", {"Snacks": 3}, id="merge"),
        pytest.param(None, {"Snacks": 1}, id="remove"),
    ],
)
async def test_rename_applies_to_every_product_in_the_category(owner, new_name, expected_counts):
    await owner.patch("/categories", json={"name": "Drinks", "newName": new_name})

    assert await get_product_counts(owner) == expected_counts


async def test_rename_does_not_find_category_of_another_company(other_shop):
    response = await other_shop.owner.patch("/categories", json={"name": "Drinks", "newName": "Tea"})

    assert read_refusal(response) == (404, "category_not_found")
