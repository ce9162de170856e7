import {useNavigation} from '@react-navigation/native';

import {IconTile, ListRow, RowGroup, Section, StatusBadge, Text} from '../../components';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useMembership, usePermission} from '../../hooks/useWorkspace';

const OPTIONAL_STEPS = [
  {
    title: 'Do you charge tax?',
    subtitle: 'Add your rates before the first sale.',
    icon: 'percent-outline',
    routeName: 'TaxRates',
    permission: 'manage_company',
  },
  {
    title: 'Do you have staff?',
    subtitle: 'Invite them to sell and clock in.',
    icon: 'account-plus-outline',
    routeName: 'Invites',
    permission: 'manage_staff',
  },
];

function OptionalSteps() {
  const navigation = useNavigation();
  const {permissions} = useMembership();
  const steps = OPTIONAL_STEPS.filter(step => permissions.includes(step.permission));
  return (
    steps.length > 0 && (
      <RowGroup>
        {steps.map(({title, subtitle, icon, routeName}) => (
          <ListRow
            key={routeName}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    )
  );
}

/** The steps to a new company's first sale. */
export function OnboardingChecklist({progress}) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  if (!usePermission('manage_products') || progress.hasSales) {
    return null;
  }
  const steps = [
    {
      title: 'Add a product',
      subtitle: 'A name and a price are enough.',
      icon: 'tag-outline',
      isDone: progress.hasProducts,
      onPress: () => navigation.navigate('ProductForm'),
    },
    {
      title: 'Receive stock',
      subtitle: 'Say how many you have on the shelf.',
      icon: 'truck-outline',
      isDone: progress.hasStock,
      onPress: () => navigation.navigate('Adjustment', {kind: 'receive'}),
    },
    {
      title: 'Make your first sale',
      subtitle: 'It shows up here right away.',
      icon: 'cart-outline',
      isDone: progress.hasSales,
      onPress: () => openTab('Sales', {view: 'pos'}),
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Section
      title="Get ready to sell"
      action={<Text variant="caption">{`${doneCount} of ${steps.length} done`}</Text>}>
      <RowGroup>
        {steps.map(({icon, isDone, ...rowProps}) => (
          <ListRow
            key={rowProps.title}
            leading={isDone ? <IconTile icon="check" tone="success" /> : <IconTile icon={icon} />}
            trailing={isDone ? <StatusBadge label="Done" tone="success" /> : undefined}
            {...rowProps}
          />
        ))}
      </RowGroup>
      <OptionalSteps />
    </Section>
  );
}
