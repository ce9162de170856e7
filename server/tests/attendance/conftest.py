from tests.support.fixed_date import freeze_time  # noqa: F401
