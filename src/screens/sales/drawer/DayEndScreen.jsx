import {observer} from 'mobx-react-lite';

import {DaySummary} from './DaySummary';
import {DrawerList} from './DrawerList';
import {ScopePicker, ScreenHeader, SegmentedControl, Stack} from '../../../components';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useMembership} from '../../../hooks/useWorkspace';
import {useLayout} from '../../../theme';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {buildEntityOptions} from '../../common/labels';

const DESKTOP_SEGMENTS_WIDTH = 300;
const VIEWS = [
  {value: 'summary', label: 'Day summary', Component: DaySummary},
  {value: 'drawer', label: 'Cash drawer', Component: DrawerList},
];

export const DayEndScreen = observer(function DayEndScreen({navigation, route}) {
  const {stores} = useMembership();
  const sellingStore = useSellingStore();
  const store = stores.find(({id}) => id === route.params?.storeId) ?? sellingStore;
  const {value, Component} = VIEWS.find(view => view.value === route.params?.view) ?? VIEWS[0];
  const {isDesktop} = useLayout();
  const storePicker = (
    <ScopePicker
      label="Store"
      options={buildEntityOptions(stores)}
      value={store.id}
      onChange={storeId => navigation.setParams({storeId})}
    />
  );
  const segments = (
    <SegmentedControl
      label="View"
      options={VIEWS}
      value={value}
      onChange={view => navigation.setParams({view})}
    />
  );
  const header = (
    <>
      <ScreenHeader title="Cash up" eyebrow={storePicker}>
        {isDesktop && <Stack style={{width: DESKTOP_SEGMENTS_WIDTH}}>{segments}</Stack>}
      </ScreenHeader>
      {!isDesktop && segments}
      <ConnectionBanner />
    </>
  );
  return <Component header={header} store={store} />;
});
