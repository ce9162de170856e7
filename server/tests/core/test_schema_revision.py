import pytest
from alembic.script import ScriptDirectory

from dev.server.databases import build_alembic_config, create_temporary_database
from shoplark.core.schema_revision import REQUIRED_REVISION, UnmigratedDatabaseError
from tests.support.api import run_app


def test_required_revision_is_the_newest_migration(settings):
    scripts = ScriptDirectory.from_config(build_alembic_config(settings.database_url))

    assert scripts.get_current_head() == REQUIRED_REVISION


@pytest.fixture(params=["base", "0001"])
def unmigrated_settings(request, settings):
    with create_temporary_database(request.param) as database_url:
        yield settings.model_copy(update={"database_url": database_url})


async def test_server_refuses_to_start_on_an_unmigrated_database(unmigrated_settings):
    with pytest.raises(UnmigratedDatabaseError, match="alembic upgrade head"):
        async with run_app(unmigrated_settings):
            pass
