import {useNavigation} from '@react-navigation/native';

import {WarehousePicker} from './WarehousePicker';
import {
  BottomSheet,
  HeaderButton,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  SheetButton,
  TabHeader,
} from '../../components';
import {usePermission} from '../../hooks/useWorkspace';
import {useLayout} from '../../theme';

const CATALOG_TOOLS = [
  {
    routeName: 'Categories',
    label: 'Categories',
    detail: 'Rename, merge or remove them',
    icon: 'shape-outline',
    tone: 'indigo',
  },
  {
    routeName: 'ProductImport',
    label: 'Import',
    detail: 'Add or update products from a spreadsheet',
    icon: 'tray-arrow-down',
    tone: 'success',
  },
];

/** Labeled buttons on the desktop, and a menu where the header has no room for labels. */
function CatalogTools({warehouseId}) {
  const navigation = useNavigation();
  const {isDesktop} = useLayout();
  const openTool = routeName => navigation.navigate(routeName, {warehouseId});
  if (isDesktop) {
    return CATALOG_TOOLS.map(({routeName, label, icon}) => (
      <HeaderButton key={routeName} label={label} icon={icon} onPress={() => openTool(routeName)} />
    ));
  }
  const renderMenu = closeSheet => (
    <BottomSheet title="Manage products" onClose={closeSheet}>
      <RowGroup>
        {CATALOG_TOOLS.map(({routeName, label, detail, icon, tone}) => (
          <ListRow
            key={routeName}
            leading={<IconTile icon={icon} tone={tone} />}
            title={label}
            subtitle={detail}
            onPress={() => {
              closeSheet();
              openTool(routeName);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
  return (
    <SheetButton
      component={IconButton}
      icon="dots-horizontal"
      label="Manage products"
      renderSheet={renderMenu}
    />
  );
}

export function StockHeader({warehouseId}) {
  const navigation = useNavigation();
  const canManageProducts = usePermission('manage_products');
  return (
    <TabHeader title="Stock" eyebrow={<WarehousePicker warehouseId={warehouseId} />}>
      <HeaderButton
        icon="history"
        label="History"
        aria-label="Stock history"
        onPress={() => navigation.navigate('StockHistory', {warehouseId})}
      />
      {canManageProducts && (
        <>
          <CatalogTools warehouseId={warehouseId} />
          <HeaderButton
            icon="plus"
            label="New product"
            variant="primary"
            onPress={() => navigation.navigate('ProductForm')}
          />
        </>
      )}
    </TabHeader>
  );
}
