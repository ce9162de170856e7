import {SalesHistory} from './history/SalesHistory';
import {PointOfSale} from './pointOfSale/PointOfSale';

const VIEWS = [
  {value: 'pos', label: 'Point of Sale', Component: PointOfSale},
  {value: 'history', label: 'History', Component: SalesHistory},
];

export function SalesScreen({navigation, route}) {
  const {value, Component} = VIEWS.find(view => view.value === route.params?.view) ?? VIEWS[0];
  return (
    <Component
      segments={{label: 'Sales view', options: VIEWS, value, onChange: view => navigation.setParams({view})}}
    />
  );
}
