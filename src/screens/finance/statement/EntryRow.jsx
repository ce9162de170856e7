import {useNavigation} from '@react-navigation/native';

import {ENTRY_KINDS} from './entryKinds';
import {IconTile} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {AmountRow} from '../../common/Amount';

export function EntryRow({kind, entry, scope}) {
  const navigation = useNavigation();
  const {describeEntry, getTarget, ...defaults} = ENTRY_KINDS[kind];
  const {title, subtitle, icon, tone} = {
    ...defaults,
    title: entry.name,
    ...describeEntry(entry, useFormatters()),
  };
  return (
    <AmountRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      amount={entry.amount}
      onPress={() => navigation.navigate(...getTarget(entry, scope))}
    />
  );
}
