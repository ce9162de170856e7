import {PayablesView} from './payables/PayablesView';
import {ReceivablesView} from './ReceivablesView';
import {ReportsScreen} from './reports/ReportsScreen';
import {StatementView} from './statement/StatementView';
import {usePermission} from '../../hooks/useWorkspace';

const VIEWS = [
  {value: 'statement', label: 'Statement', Component: StatementView},
  {value: 'receivables', label: 'Receivables', Component: ReceivablesView},
  {value: 'payables', label: 'Payables', Component: PayablesView},
];

export function FinanceScreen({navigation, route}) {
  if (!usePermission('manage_finance')) {
    return <ReportsScreen navigation={navigation} route={route} isTab />;
  }
  const {value, Component} = VIEWS.find(view => view.value === route.params?.view) ?? VIEWS[0];
  return (
    <Component
      segments={{
        label: 'Finance view',
        options: VIEWS,
        value,
        onChange: view => navigation.setParams({view}),
      }}
    />
  );
}
