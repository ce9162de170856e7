import {useNavigation} from '@react-navigation/native';

import {Button, EmptyView} from '../../components';
import {usePermission} from '../../hooks/useWorkspace';

const ILLUSTRATION = {icon: 'package-variant-closed', sideIcons: ['tea', 'food-croissant']};

export function NoProductsView() {
  const navigation = useNavigation();
  if (!usePermission('manage_products')) {
    return (
      <EmptyView
        {...ILLUSTRATION}
        title="No products yet"
        message="They appear here as soon as a manager adds them."
      />
    );
  }
  return (
    <EmptyView
      {...ILLUSTRATION}
      title="Add your first product"
      message="Products you add show up in the point of sale right away.">
      <Button label="Add product" icon="plus" onPress={() => navigation.navigate('ProductForm')} />
      <Button
        label="Import from a file"
        variant="secondary"
        onPress={() => navigation.navigate('ProductImport')}
      />
    </EmptyView>
  );
}
