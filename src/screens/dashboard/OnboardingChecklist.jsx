import {useNavigation} from '@react-navigation/native';

import {IconTile, ListRow, RowGroup, Section, StatusBadge, Text} from '../../components';
import {useOpenTab} from '../../hooks/useOpenTab';
import {usePermission} from '../../hooks/useWorkspace';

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
    </Section>
  );
}
