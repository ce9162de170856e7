"""The job that erases what nobody asked to keep."""

import pytest

from shoplark.files.schemas import parse_file_path
from shoplark.privacy.retention import erase_expired_records
from tests.support.api import check_no_content
from tests.support.images import upload_photo


@pytest.fixture
def run_job_after(api, job_context, advance_time):
    """Run the job after the arguments of a `timedelta`, and return the tables."""

    async def run_job(**duration):
        advance_time(**duration)
        await erase_expired_records(job_context)
        return await api.dump_tables()

    return run_job


@pytest.mark.usefixtures("rejected_applicant")
@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
async def test_rejected_application_is_kept_for_90_days(run_job_after, days, expected_count):
    tables = await run_job_after(days=days)

    profiles = [profile for profile in tables["profiles"] if profile.is_applicant]
    assert len(tables["entry_applications"]) == len(profiles) == len(tables["files"]) == expected_count


@pytest.mark.usefixtures("applicant", "member")
async def test_submitted_and_approved_applications_stay(run_job_after):
    tables = await run_job_after(days=400)

    assert len(tables["entry_applications"]) == len(tables["files"]) == 2


@pytest.mark.parametrize("purpose", ["id_photo", "product", "cover"])
async def test_unattached_upload_is_kept_for_7_days(owner, run_job_after, purpose):
    await upload_photo(owner, purpose=purpose)

    assert len((await run_job_after(days=6))["files"]) == 1
    assert (await run_job_after(days=2))["files"] == []


async def test_photo_of_an_archived_product_stays(shop, run_job_after):
    photo_path = await upload_photo(shop.owner)
    await shop.update_product(await shop.create_product(photoPath=photo_path), archived=True)

    tables = await run_job_after(days=400)

    assert [file.id for file in tables["files"]] == [parse_file_path(photo_path)]


@pytest.mark.parametrize(("days", "expected_count"), [(59, 1), (61, 0)])
async def test_sign_in_is_kept_until_its_refresh_token_expires(api, run_job_after, days, expected_count):
    await api.sign_up()

    assert len((await run_job_after(days=days))["auth_sessions"]) == expected_count


@pytest.mark.parametrize("table_name", ["password_resets", "rate_limit_windows"])
async def test_hashes_of_a_reset_request_are_kept_until_they_expire(owner, run_job_after, table_name):
    check_no_content(await owner.post("/auth/password-reset", json={"email": owner.account["email"]}))

    assert (await run_job_after(minutes=5))[table_name] != []
    assert (await run_job_after(hours=1))[table_name] == []
