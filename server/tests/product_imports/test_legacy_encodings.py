from zoneinfo import ZoneInfo

import pytest

from shoplark.product_imports.csv_files import read_csv
from shoplark.product_imports.legacy_encodings import NOT_WESTERN_TEXT, is_western_region
from tests.product_imports.reading import list_results
from tests.support.api import read_refusal
from tests.support.imports import get_counts, import_file, read_catalog, request_import


async def test_cyrillic_file_is_refused_with_its_row_and_renames_nothing(shop):
    await shop.create_product(sku="T-1", name="Чай")

    response = await request_import(shop, "SKU,Name,Price\nM-1,Mug,8\nT-1,Чай,4\n".encode("cp1251"))

    assert read_refusal(response) == (422, "unreadable_file")
    assert "row 3 would become “×àé”. Save it as “CSV UTF-8”" in response.json()["message"]
    assert list(await read_catalog(shop)) == ["Чай"]


async def test_czech_shops_file_is_refused_although_it_looks_western(shop):
    await shop.update_company(timezone="Europe/Prague")

    response = await request_import(shop, "Name,Price\nčaj,4\n".encode("cp1250"))

    assert read_refusal(response) == (422, "unreadable_file")


async def test_encoding_of_an_unread_column_does_not_matter(shop):
    result = await import_file(shop, "Name,Price,Note\nTea,4,Чай\n".encode("cp1251"))

    assert get_counts(result) == {"new": 1}


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("绿茶", "gbk"),
        ("綠茶", "big5"),
        ("お茶", "cp932"),
        ("녹차", "cp949"),
        ("Τσάι", "cp1253"),
        ("Herbata żółta", "cp1250"),
        ("Masło", "cp1250"),
        ("Zelený čaj", "cp1250"),
        ("Şeker", "cp1254"),
        ("Thé", "mac_roman"),
        ("Piña", "mac_roman"),
        ("Käse", "cp850"),
        ("Café", "cp850"),
        ("Thé", "utf_8"),
    ],
)
def test_text_of_another_encoding_does_not_look_western(name, encoding):
    assert NOT_WESTERN_TEXT.search(name.encode(encoding).decode("cp1252"))


@pytest.mark.parametrize(
    "name",
    [
        "Thé crème brûlée « été »",
        "Cœur d’artichaut",
        "Größe XL – „Süß“ 5€",
        "AÇÚCAR, feijão e limão",
        "¡Piñata nº 2!",
        "Smørrebrød, jäätelö",
        "Lipton® ½ lb, 2 m², 80°C",
        "Tray 20×30 cm, £5",
    ],
)
def test_western_text_is_accepted(name):
    assert NOT_WESTERN_TEXT.search(name) is None


@pytest.mark.parametrize(
    ("zone_name", "is_western"),
    [
        *((name, True) for name in ("UTC", "America/New_York", "America/Sao_Paulo", "Europe/Oslo")),
        *((name, False) for name in ("Europe/Budapest", "Europe/Kyiv", "Asia/Ho_Chi_Minh", "Asia/Tokyo")),
    ],
)
def test_region_follows_the_country_of_the_time_zone(zone_name, is_western):
    assert is_western_region(ZoneInfo(zone_name)) is is_western


@pytest.mark.parametrize("name", ["绿茶", "Tea 绿茶", "Masło"])
def test_name_whose_letters_became_question_marks_is_refused(name):
    [result] = list_results(read_csv(f"Name,Price\n{name},4\n".encode("cp1252", errors="replace")))

    assert "seems to have lost letters" in result


@pytest.mark.parametrize(("name", "encoding"), [("Guess Who? Mini", "ascii"), ("???", "utf-8-sig")])
def test_intended_question_mark_is_kept(name, encoding):
    [result] = list_results(read_csv(f"Name,Price\n{name},4\n".encode(encoding)))

    assert result["name"] == name
