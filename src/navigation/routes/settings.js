import {AuditLogScreen} from '../../screens/settings/AuditLogScreen';
import {CompanySettingsScreen} from '../../screens/settings/CompanySettingsScreen';
import {LocationsScreen} from '../../screens/settings/LocationsScreen';
import {OnlineChannelScreen} from '../../screens/settings/OnlineChannelScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {TaxRatesScreen} from '../../screens/settings/tax/TaxRatesScreen';

export const SETTINGS_ROUTES = [
  {
    name: 'TaxRates',
    path: 'settings/tax',
    title: 'Tax rates',
    permission: 'manage_company',
    component: TaxRatesScreen,
  },
  {name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen},
  {
    name: 'OnlineChannel',
    path: 'settings/online-channel',
    title: 'Online channel',
    permission: 'manage_activities',
    component: OnlineChannelScreen,
  },
  {
    name: 'CompanySettings',
    path: 'settings/company',
    title: 'Company',
    permission: 'manage_company',
    component: CompanySettingsScreen,
  },
  {
    name: 'Locations',
    path: 'settings/locations',
    title: 'Stores and warehouses',
    permission: 'manage_company',
    component: LocationsScreen,
  },
  {
    name: 'AuditLog',
    path: 'settings/audit-log',
    title: 'Audit log',
    permission: 'manage_company',
    component: AuditLogScreen,
  },
];
