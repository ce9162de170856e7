import {useNavigation} from '@react-navigation/native';

import {ENTRY_KINDS} from './entryKinds';
import {IconTile, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {Amount} from '../../common/Amount';

export function EntryRow({kind, entry, scope}) {
  const navigation = useNavigation();
  const {describe, getTarget, ...defaults} = ENTRY_KINDS[kind];
  const {title, subtitle, icon, tone} = {...defaults, title: entry.name, ...describe(entry, useFormatters())};
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      trailing={<Amount value={entry.amount} />}
      onPress={() => navigation.navigate(...getTarget(entry, scope))}
    />
  );
}
