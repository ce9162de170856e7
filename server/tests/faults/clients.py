"""Point of sale clients that keep selling, and repeat a sale until a server acknowledges it."""

import asyncio
from contextlib import asynccontextmanager
from itertools import count

from httpx2 import AsyncClient, TransportError

CLIENT_COUNT = 20
RETRY_DELAY_SECONDS = 0.05
TIMEOUT_SECONDS = 60


async def wait_until(is_met):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await is_met():
                return
            await asyncio.sleep(RETRY_DELAY_SECONDS)


class SellingClients:
    def __init__(self, shop, product, server_urls):
        self.shop, self.product, self.server_urls = shop, product, server_urls
        self.acknowledged_ids = []
        self.failure_statuses = set()
        self.is_stopping = False

    @asynccontextmanager
    async def run_clients(self):
        """On exit, wait until each client's last sale is acknowledged."""
        http = AsyncClient(headers=self.shop.owner.headers, timeout=TIMEOUT_SECONDS, trust_env=False)
        async with http, asyncio.timeout(3 * TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            for client_index in range(CLIENT_COUNT):
                tasks.create_task(self.run_client(http, client_index))
            yield
            self.is_stopping = True

    async def run_client(self, http, client_index):
        while not self.is_stopping:
            request = self.shop.build_sale_request(self.product)
            for attempt in count(client_index):
                if await self.send_sale(http, self.server_urls[attempt % len(self.server_urls)], request):
                    break
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            self.acknowledged_ids.append(request["id"])

    async def send_sale(self, http, server_url, request):
        """Return whether the server acknowledged `request`."""
        try:
            response = await http.post(f"{server_url}/sales", json=request)
        except TransportError:
            return False
        if response.is_error:
            self.failure_statuses.add(response.status_code)
        return response.is_success

    async def wait_for_sales(self, sale_count):
        expected_count = len(self.acknowledged_ids) + sale_count

        async def has_sales():
            return len(self.acknowledged_ids) >= expected_count

        await wait_until(has_sales)
