import {ActivityList} from './activities/ActivityList';
import {SalesHistory} from './history/SalesHistory';
import {PointOfSale} from './pointOfSale/PointOfSale';
import {useMembership} from '../../hooks/useWorkspace';

const VIEWS = [
  {value: 'pos', label: 'Point of Sale', Component: PointOfSale},
  {value: 'history', label: 'History', Component: SalesHistory},
  {value: 'activities', label: 'Activities', permission: 'manage_activities', Component: ActivityList},
];

export function SalesScreen({navigation, route}) {
  const {permissions} = useMembership();
  const views = VIEWS.filter(({permission}) => !permission || permissions.includes(permission));
  const {value, Component} = views.find(view => view.value === route.params?.view) ?? views[0];
  return (
    <Component
      segments={{label: 'Sales view', options: views, value, onChange: view => navigation.setParams({view})}}
    />
  );
}
