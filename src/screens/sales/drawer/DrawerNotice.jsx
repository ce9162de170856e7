import {useState} from 'react';

import {OpenDrawerSheet} from './DrawerSheets';
import {Notice} from '../../../components';
import {useDrawerState} from '../../../services/api/cashDrawers';

/** Reminds a store that counts its cash to open the drawer. Selling never depends on it. */
export function DrawerNotice({store}) {
  const [isOpening, setIsOpening] = useState(false);
  const {isClosed, lastCounted} = useDrawerState(store);
  return (
    <>
      {isClosed && (
        <Notice
          icon="cash-register"
          message="The cash drawer is closed"
          action={{label: 'Open it', onPress: () => setIsOpening(true)}}
        />
      )}
      {isOpening && (
        <OpenDrawerSheet storeId={store.id} lastCounted={lastCounted} onClose={() => setIsOpening(false)} />
      )}
    </>
  );
}
