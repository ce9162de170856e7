import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useImperativeHandle, useState} from 'react';
import {Keyboard} from 'react-native';

import {IconButton, Notice, Row, SearchField, Stack} from '../../../components';
import {useScanInput} from '../../../hooks/useScanInput';
import {usePermission} from '../../../hooks/useWorkspace';
import {usePlatform} from '../../../platform';
import {findProductByCode, matchesName, searchProducts} from '../../../services/catalog/catalog';
import {sizes, useLayout} from '../../../theme';
import {PermissionNotice} from '../PermissionNotice';
import {CameraScanModal} from './CameraScanModal';
import {useCameraScanner} from './useCameraScanner';

const BARCODE_PATTERN = /^\d{8,}$/;

/**
 * The search field with both scanners. A scan, or Enter on a name with one match among `products`,
 * calls `onFindProduct(product)`. That returns the props of a Notice about what it did, and the camera
 * keeps scanning; or it returns nothing, and the camera closes. `ref` receives `{dismissNotices}`.
 */
export function ProductFinder({ref, catalog, products, search, onSearchChange, onFindProduct}) {
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const {isPhone, isWide} = useLayout();
  const {KeyboardScanner} = usePlatform();
  const canCreateProducts = usePermission('manage_products');
  const camera = useCameraScanner();
  const [outcome, setOutcome] = useState(null);
  const [scannedCode, setScannedCode] = useState(null);

  function dismissNotices() {
    setOutcome(null);
    setScannedCode(null);
    if (camera.isDenied) {
      camera.closeScanner();
    }
  }

  useImperativeHandle(ref, () => ({dismissNotices}));

  function openCamera() {
    dismissNotices();
    camera.openScanner();
  }

  function acceptProduct(product) {
    const newOutcome = onFindProduct(product);
    setOutcome(newOutcome);
    if (!newOutcome) {
      camera.closeScanner();
    }
  }

  function handleScan(code) {
    const product = findProductByCode(catalog, code);
    setScannedCode(code);
    setOutcome(null);
    if (product) {
      acceptProduct(product);
    }
  }

  function handleSubmit(text) {
    const isCode = BARCODE_PATTERN.test(text) || findProductByCode(catalog, text) !== undefined;
    const matches = isCode ? [] : searchProducts(products, text);
    if (matches.length === 0) {
      handleScan(text);
      return true;
    }
    setScannedCode(null);
    // Part of a code is not enough: the unknown code "TIN-1" must not sell "TIN-10".
    const isAccepted = matches.length === 1 && matchesName(matches[0], text);
    if (isAccepted) {
      acceptProduct(matches[0]);
    } else if (isPhone) {
      Keyboard.dismiss();
    }
    return isAccepted;
  }

  function createScannedProduct() {
    camera.closeScanner();
    navigation.navigate('ProductForm', {barcode: scannedCode});
  }

  const scanInputProps = useScanInput({onSubmit: handleSubmit, onChangeText: onSearchChange});
  const unknownCodeNotice = scannedCode !== null && !findProductByCode(catalog, scannedCode) && (
    <Notice
      tone="warning"
      icon="barcode-off"
      message={`No product has the code ${scannedCode}`}
      detail={canCreateProducts ? undefined : 'Search by name, or ask a manager to add it.'}
      action={canCreateProducts && {label: 'Create product', onPress: createScannedProduct}}
      onDismiss={dismissNotices}
    />
  );
  const outcomeNotice = outcome && <Notice {...outcome} onDismiss={dismissNotices} />;

  return (
    <Stack>
      <Stack gap="md">
        <Row gap="sm">
          <Stack flex={1}>
            <SearchField
              label="Search products"
              placeholder={isWide ? 'Type or scan a name or SKU, then press Enter' : 'Name or SKU'}
              value={search}
              {...scanInputProps}
            />
          </Stack>
          {camera.isSupported && (
            <IconButton
              icon="barcode-scan"
              label="Scan a barcode"
              variant="primary"
              size={sizes.field}
              onPress={openCamera}
            />
          )}
        </Row>
        {camera.isDenied && <PermissionNotice resource="camera" alternative="search by name or SKU" />}
        {!camera.isOpen && (unknownCodeNotice || (outcome?.tone !== 'success' && outcomeNotice))}
      </Stack>
      {camera.isOpen && (
        <CameraScanModal onScan={handleScan} onClose={camera.closeScanner}>
          {unknownCodeNotice || outcomeNotice}
        </CameraScanModal>
      )}
      {isScreenFocused && <KeyboardScanner onScan={handleScan} />}
    </Stack>
  );
}
