import {useIsFocused, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';

import {CartBar} from './CartBar';
import {HeldCartsButton} from './HeldCarts';
import {ProductBrowser} from './ProductBrowser';
import {IconButton, Row, ScopePicker, Screen, TabHeader} from '../../../components';
import {useAppStore} from '../../../hooks/useAppStore';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {useLayout} from '../../../theme';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {buildEntityOptions} from '../../common/labels';
import {CartPanel} from '../checkout/CartPanel';
import {DrawerNotice} from '../drawer/DrawerNotice';

/** On the phone, opens the receipt of a sale that was completed while the app was closing. */
const ReceiptRedirect = observer(function ReceiptRedirect() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {receiptSaleId} = useWorkspace().checkout;
  useEffect(() => {
    if (isFocused && receiptSaleId !== null) {
      navigation.navigate('Checkout');
    }
  }, [isFocused, navigation, receiptSaleId]);
  return null;
});

export const PointOfSale = observer(function PointOfSale({segments}) {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const {preferences} = useAppStore();
  const {stores} = useMembership();
  const store = useSellingStore();

  const header = (
    <>
      <TabHeader
        title="Sales"
        eyebrow={
          <ScopePicker
            label="Selling in"
            options={buildEntityOptions(stores)}
            value={store.id}
            onChange={preferences.selectSellingStore}
          />
        }
        segments={segments}
        isBesidePanel>
        <HeldCartsButton />
        <IconButton icon="cash-register" label="Cash up" onPress={() => navigation.navigate('DayEnd')} />
      </TabHeader>
      <ConnectionBanner />
      <DrawerNotice store={store} />
    </>
  );

  return (
    <Row flex={1} align="stretch">
      <Screen header={header} hasOwnList>
        <ProductBrowser store={store} />
        {isPhone && <CartBar />}
      </Screen>
      {isPhone ? <ReceiptRedirect /> : <CartPanel />}
    </Row>
  );
});
