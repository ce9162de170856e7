import {screen} from '@testing-library/react-native';

import {failConnection, network} from '../../testing/network';
import {openDeletionRequest} from '../../testing/privacy';
import {createStockedShop, listQueueKeys, queueSale, renderPointOfSale} from '../../testing/selling';
import {hireMember} from '../../testing/staff';

test('a device that was offline during the erasure syncs its queued sale, then signs out', async () => {
  const {shop} = await createStockedShop();
  const cashier = await hireMember(shop);
  const platform = await renderPointOfSale(cashier);
  await queueSale();
  const request = await openDeletionRequest(shop, cashier);
  await shop.owner.callApi(`POST /deletion-requests/${request.id}/erase`);
  const restoreRoute = network.interceptRoute('POST /sales', failConnection);

  network.setOnline(true);
  await screen.findByText('Your data is deleted');
  restoreRoute();

  await screen.findByLabelText('Password');
  expect(listQueueKeys(platform)).toEqual([]);
  expect(await shop.listSales()).toHaveLength(1);
});
