import {CheckoutScreen} from '../../screens/sales/checkout/CheckoutScreen';
import {ReceiptScreen} from '../../screens/sales/receipt/ReceiptScreen';
import {SyncScreen} from '../../screens/sync/SyncScreen';

export const SALES_ROUTES = [
  {name: 'Checkout', path: 'checkout', title: 'Check out', component: CheckoutScreen},
  {name: 'Receipt', path: 'receipts/:saleId', title: 'Receipt', component: ReceiptScreen},
  {name: 'Sync', path: 'sync', title: 'Sync', component: SyncScreen},
];
