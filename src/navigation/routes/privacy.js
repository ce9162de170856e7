import {CompanyDeletionScreen} from '../../screens/privacy/CompanyDeletionScreen';
import {DeletionRequestScreen} from '../../screens/privacy/DeletionRequestScreen';
import {DeletionRequestsScreen} from '../../screens/privacy/DeletionRequestsScreen';
import {DeletionStatusScreen} from '../../screens/privacy/DeletionStatusScreen';
import {RequestDeletionScreen} from '../../screens/privacy/RequestDeletionScreen';
import {YourDataScreen} from '../../screens/privacy/YourDataScreen';

/** For a user whose own deletion request is open. */
export const RESTRICTED_ROUTES = [
  {name: 'DeletionStatus', path: 'deletion', title: 'Deletion requested', component: DeletionStatusScreen},
];

/** Open to every other signed-in user, with or without a company. */
export const OWN_DATA_ROUTES = [
  {name: 'YourData', path: 'your-data', title: 'Your data', component: YourDataScreen},
  {
    name: 'RequestDeletion',
    path: 'your-data/delete',
    title: 'Delete your data',
    component: RequestDeletionScreen,
  },
];

export const DELETION_ROUTES = [
  {
    name: 'DeletionRequests',
    path: 'deletion-requests',
    title: 'Deletion requests',
    permission: 'manage_staff',
    component: DeletionRequestsScreen,
  },
  {
    name: 'DeletionRequest',
    path: 'deletion-requests/:requestId',
    title: 'Deletion request',
    permission: 'manage_staff',
    component: DeletionRequestScreen,
  },
  {
    name: 'CompanyDeletion',
    path: 'settings/company/delete',
    title: 'Delete company',
    permission: 'manage_company',
    component: CompanyDeletionScreen,
  },
];
