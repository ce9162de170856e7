import {ActivityBuilderScreen} from '../../screens/sales/activities/builder/ActivityBuilderScreen';
import {NewActivityScreen} from '../../screens/sales/activities/builder/NewActivityScreen';
import {ActivityScreen} from '../../screens/sales/activities/detail/ActivityScreen';
import {CheckoutScreen} from '../../screens/sales/checkout/CheckoutScreen';
import {DayEndScreen} from '../../screens/sales/drawer/DayEndScreen';
import {DrawerScreen} from '../../screens/sales/drawer/DrawerScreen';
import {ReceiptScreen} from '../../screens/sales/receipt/ReceiptScreen';
import {SyncScreen} from '../../screens/sync/SyncScreen';

const ACTIVITY_ROUTES = [
  {name: 'NewActivity', path: 'new-activity', title: 'New activity', component: NewActivityScreen},
  {
    name: 'ActivityBuilder',
    path: 'activities/:activityId/edit',
    title: 'New activity',
    component: ActivityBuilderScreen,
  },
  {name: 'Activity', path: 'activities/:activityId', title: 'Activity', component: ActivityScreen},
];

export const SALES_ROUTES = [
  {name: 'DayEnd', path: 'cash-up/:view?', title: 'Cash up', component: DayEndScreen},
  {name: 'CashDrawer', path: 'drawers/:drawerId', title: 'Cash drawer', component: DrawerScreen},
  {name: 'Checkout', path: 'checkout', title: 'Check out', component: CheckoutScreen},
  {name: 'Receipt', path: 'receipts/:saleId', title: 'Receipt', component: ReceiptScreen},
  {name: 'Sync', path: 'sync', title: 'Sync', component: SyncScreen},
  ...ACTIVITY_ROUTES.map(route => ({...route, permission: 'manage_activities'})),
];
