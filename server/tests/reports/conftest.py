from tests.support.finance_fixtures import create_order, shop

__all__ = ["create_order", "shop"]
