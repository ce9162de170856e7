import {ProductImage} from './ProductImage';
import {Button, Icon, ListRow, SearchableSheet} from '../../components';
import {searchProducts} from '../../services/catalog/catalog';

export function ProductChoiceRow({product, isChosen, onToggle}) {
  return (
    <ListRow
      role="checkbox"
      aria-label={product.name}
      aria-checked={isChosen}
      leading={<ProductImage product={product} />}
      title={product.name}
      subtitle={product.sku}
      trailing={
        <Icon
          name={isChosen ? 'check-circle' : 'plus-circle-outline'}
          size={24}
          color={isChosen ? 'primary' : 'textMuted'}
        />
      }
      onPress={() => onToggle(product)}
    />
  );
}

export function ProductPickerSheet({products, chosenIds, onToggle, onClose}) {
  return (
    <SearchableSheet
      title="Choose products"
      findItems={search => searchProducts(products, search)}
      getKey={product => product.id}
      renderItem={product => (
        <ProductChoiceRow product={product} isChosen={chosenIds.has(product.id)} onToggle={onToggle} />
      )}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    />
  );
}
