import {useReportExport} from './useReportExport';
import {
  Button,
  ErrorNotice,
  Icon,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  ScopePicker,
  Screen,
  ScreenHeader,
  Stack,
  TabHeader,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {formatCount, formatPlural} from '../../../utils/text';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {RangePicker} from '../RangePicker';
import {useFinanceParams} from '../useFinanceParams';

const REPORTS = [
  {
    type: 'sales',
    title: 'Sales',
    subtitle: 'One row for each sale',
    icon: 'receipt-text-outline',
    tone: 'primary',
  },
  {
    type: 'sale_lines',
    title: 'Items sold',
    subtitle: 'One row for each line of a sale',
    icon: 'tag-outline',
    tone: 'teal',
  },
  {
    type: 'stock',
    title: 'Stock',
    subtitle: 'Each product, with what came and went',
    icon: 'archive-outline',
    tone: 'indigo',
  },
  {
    type: 'payroll',
    title: 'Payroll',
    subtitle: 'The final payslips of all stores',
    icon: 'cash-multiple',
    tone: 'success',
    permission: 'manage_payroll',
  },
  {
    type: 'receivable_payable',
    title: 'Receivables and payables',
    subtitle: 'As they stood on the last day',
    icon: 'scale-balance',
    tone: 'warning',
    permission: 'manage_finance',
  },
  {
    type: 'statement',
    title: 'Statement',
    subtitle: 'Income, costs and profit',
    icon: 'chart-line',
    tone: 'rose',
    permission: 'manage_finance',
  },
];

function describeProgress(receivedBytes) {
  return receivedBytes > 0
    ? `Downloading… ${formatCount(Math.ceil(receivedBytes / 1000))} kB`
    : 'Preparing the file…';
}

function ExportResult({result: {fileName, rowCount, outcome}}) {
  if (rowCount === 0) {
    return (
      <Notice tone="warning" message="Nothing in this period" detail="The file has only its header row." />
    );
  }
  return (
    outcome !== 'canceled' && (
      <Notice tone="success" message={`${formatPlural(rowCount, 'row')} exported`} detail={fileName} />
    )
  );
}

/** With `isTab`, this is the whole Finance tab, as it is for a manager. */
export function ReportsScreen({navigation, route, isTab = false}) {
  const {permissions} = useMembership();
  const {range, storeId, rangePickerProps, storePickerProps} = useFinanceParams();
  const reportExport = useReportExport();
  const reports = REPORTS.filter(({permission}) => !permission || permissions.includes(permission));
  const selectedType = (reports.find(({type}) => type === route.params?.type) ?? reports[0]).type;
  const params = {type: selectedType, ...range, storeId};
  const isResultCurrent = Object.entries(params).every(
    ([name, value]) => reportExport.params?.[name] === value,
  );
  const startExport = () => reportExport.startExport(params);

  const storePicker = <ScopePicker {...storePickerProps} />;
  const footer = (
    <>
      {reportExport.isPending && (
        <Notice
          icon="progress-download"
          message={describeProgress(reportExport.receivedBytes)}
          action={{label: 'Cancel', onPress: reportExport.cancelExport}}
        />
      )}
      {isResultCurrent && reportExport.result && <ExportResult result={reportExport.result} />}
      {isResultCurrent && <ErrorNotice error={reportExport.error} onRetry={startExport} />}
      <Button
        label="Export CSV"
        icon="export-variant"
        isLoading={reportExport.isPending}
        onPress={startExport}
      />
    </>
  );

  return (
    <Screen
      isNarrow
      header={
        isTab ? (
          <TabHeader title="Reports" eyebrow={storePicker} />
        ) : (
          <ScreenHeader title="Reports" eyebrow={storePicker} />
        )
      }
      footer={footer}>
      <OfflineNotice activity="Exporting a report" />
      <RangePicker {...rangePickerProps} />
      <Stack role="radiogroup" aria-label="Report">
        <RowGroup>
          {reports.map(({type, title, subtitle, icon, tone}) => (
            <ListRow
              key={type}
              role="radio"
              aria-checked={type === selectedType}
              aria-label={title}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              subtitle={subtitle}
              trailing={
                type === selectedType ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" color="textMuted" />
                )
              }
              onPress={() => navigation.setParams({type})}
            />
          ))}
        </RowGroup>
      </Stack>
    </Screen>
  );
}
