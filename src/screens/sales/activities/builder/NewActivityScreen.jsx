import {useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {
  ErrorNotice,
  IconTile,
  ListRow,
  ListSkeleton,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SelectField,
  Text,
} from '../../../../components';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useSellingStore} from '../../../../hooks/useSellingStore';
import {useMembership} from '../../../../hooks/useWorkspace';
import {
  createActivity,
  useActivities,
  useActivityMutation,
  useActivityTemplates,
} from '../../../../services/api/activities';
import {OfflineNotice} from '../../../common/ConnectionBanner';
import {buildEntityOptions} from '../../../common/labels';
import {buildCopyRequest, buildSaleWindow} from '../activityState';
import {describeItems} from '../OfferCard';

const MAX_COPY_CHOICES = 5;
const TEMPLATE_LABELS = {
  flash_sale: {
    title: 'Flash sale',
    summary: 'Your best seller, for one day',
    icon: 'lightning-bolt',
    tone: 'warning',
  },
  bundle: {title: 'Bundle', summary: 'Your top products together', icon: 'gift', tone: 'rose'},
  clearance: {title: 'Clear slow stock', summary: 'What sells slowest', icon: 'package-down', tone: 'teal'},
};

export function NewActivityScreen({navigation}) {
  const {stores} = useMembership();
  const {formatMoney} = useFormatters();
  const [storeId, setStoreId] = useState(useSellingStore().id);
  const [chosenKey, setChosenKey] = useState(null);
  const templatesQuery = useActivityTemplates(storeId);
  const earlierActivities = useActivities(['published', 'ended', 'cancelled']).data ?? [];
  const createDraft = useActivityMutation(createActivity);
  const templates = templatesQuery.data?.templates;

  function renderChoice(key, {icon, tone, title, subtitle}, buildRequest) {
    function startDraft() {
      setChosenKey(key);
      createDraft.mutate(buildRequest(Date.now()), {
        onSuccess: ({id}) => navigation.replace('ActivityBuilder', {activityId: id}),
      });
    }
    return (
      <ListRow
        key={key}
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={
          createDraft.isPending && chosenKey === key ? (
            <ActivityIndicator accessibilityLabel="Creating" />
          ) : undefined
        }
        disabled={createDraft.isPending}
        onPress={startDraft}
      />
    );
  }

  function renderTemplate(template) {
    const labels = TEMPLATE_LABELS[template.kind];
    return renderChoice(
      template.kind,
      {...labels, subtitle: `${labels.summary}, at ${formatMoney(template.price)}`},
      () => template,
    );
  }

  function renderCopy(activity) {
    const labels = {
      icon: 'content-copy',
      tone: 'indigo',
      title: activity.title,
      subtitle: describeItems(activity.items),
    };
    return renderChoice(activity.id, labels, nowMs => ({...buildCopyRequest(activity, nowMs), storeId}));
  }

  const blankLabels = {
    icon: 'plus',
    tone: 'primary',
    title: 'Start blank',
    subtitle: 'Choose everything yourself',
  };

  return (
    <Screen isNarrow header={<ScreenHeader title="New activity" />}>
      <OfflineNotice activity="Creating an activity" />
      <ErrorNotice error={createDraft.error} />
      {stores.length > 1 && (
        <SelectField
          label="Sell from"
          options={buildEntityOptions(stores)}
          value={storeId}
          onChange={setStoreId}
        />
      )}
      <RowGroup>
        {renderChoice('blank', blankLabels, nowMs => ({storeId, ...buildSaleWindow(nowMs)}))}
      </RowGroup>
      <Section title="From your sales and stock">
        <ErrorNotice error={templatesQuery.error} onRetry={templatesQuery.refetch} />
        {templatesQuery.isPending && <ListSkeleton rowCount={3} />}
        {templates?.length === 0 && (
          <Text color="textMuted">Templates appear once this store has products in stock.</Text>
        )}
        {templates?.length > 0 && <RowGroup>{templates.map(renderTemplate)}</RowGroup>}
      </Section>
      {earlierActivities.length > 0 && (
        <Section title="Copy an earlier one">
          <RowGroup>{earlierActivities.slice(0, MAX_COPY_CHOICES).map(renderCopy)}</RowGroup>
        </Section>
      )}
    </Screen>
  );
}
