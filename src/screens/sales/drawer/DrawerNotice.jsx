import {useState} from 'react';

import {OpenDrawerSheet} from './DrawerSheets';
import {Notice} from '../../../components';
import {useIsDrawerClosed} from '../../../services/api/cashDrawers';

/** Reminds a store that counts its cash to open the drawer. Selling never depends on it. */
export function DrawerNotice({store}) {
  const [isOpening, setIsOpening] = useState(false);
  return (
    <>
      {useIsDrawerClosed(store) && (
        <Notice
          icon="cash-register"
          message="The cash drawer is closed"
          action={{label: 'Open it', onPress: () => setIsOpening(true)}}
        />
      )}
      {isOpening && <OpenDrawerSheet storeId={store.id} onClose={() => setIsOpening(false)} />}
    </>
  );
}
