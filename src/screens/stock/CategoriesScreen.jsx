import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  BottomSheet,
  Button,
  CardList,
  ConfirmActions,
  EmptyView,
  FormTextField,
  IconTile,
  ListRow,
  QueryFallback,
  requireText,
  Screen,
  ScreenHeader,
  selectTone,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useCatalog} from '../../hooks/useWorkspace';
import {useRenameCategory} from '../../services/api/products';
import {listCategories} from '../../services/catalog/catalog';
import {formatPlural} from '../../utils/text';
import {OfflineNotice} from '../common/ConnectionBanner';

function CategorySheet({category, onClose}) {
  const renameCategory = useRenameCategory();
  const removeCategory = useRenameCategory();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({defaultValues: {newName: category.name}});

  function finishEditing(message) {
    onClose();
    showToast(message);
  }

  const submission = useFormSubmit(form, async ({newName}) => {
    await renameCategory.mutateAsync({name: category.name, newName});
    finishEditing('Category renamed');
  });

  function submitRemoval() {
    removeCategory.mutate(
      {name: category.name, newName: null},
      {onSuccess: () => finishEditing('Category removed')},
    );
  }

  // Both steps share one BottomSheet, because iOS cannot present a modal while it dismisses another.
  if (isRemoving) {
    const removalFooter = (
      <ConfirmActions
        confirmLabel="Remove"
        isLoading={removeCategory.isPending}
        error={removeCategory.error}
        onConfirm={submitRemoval}
        onClose={onClose}
      />
    );
    return (
      <BottomSheet title={`Remove ${category.name}?`} footer={removalFooter} onClose={onClose}>
        <Text>{`${formatPlural(category.productCount, 'product')} will be left without a category. No product is deleted.`}</Text>
      </BottomSheet>
    );
  }
  const footer = (
    <>
      <SubmitButton label="Save" submission={submission} />
      <Button label="Remove category" variant="destructive" onPress={() => setIsRemoving(true)} />
    </>
  );
  return (
    <BottomSheet title="Edit category" footer={footer} onClose={onClose}>
      <OfflineNotice activity="Changing a category" />
      <FormTextField
        form={form}
        name="newName"
        label="Name"
        hint="Give it the name of another category to merge the two."
        maxLength={120}
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
        validate={requireText('Enter a name.')}
      />
    </BottomSheet>
  );
}

function countProductsByCategory(products) {
  const counts = new Map();
  products.forEach(({category}) => counts.set(category, (counts.get(category) ?? 0) + 1));
  return listCategories(products).map(name => ({id: name, name, productCount: counts.get(name)}));
}

export function CategoriesScreen({navigation}) {
  const catalogQuery = useCatalog();
  const [editedCategory, setEditedCategory] = useState(null);
  const emptyView = (
    <EmptyView
      icon="shape-outline"
      sideIcons={['tea', 'gift']}
      title="No categories yet"
      message="Give a product a category, and it becomes a filter in the point of sale.">
      <Button label="Add product" icon="plus" onPress={() => navigation.navigate('ProductForm')} />
    </EmptyView>
  );

  return (
    <Screen isNarrow hasOwnList header={<ScreenHeader title="Categories" />}>
      <CardList
        items={countProductsByCategory(catalogQuery.data?.products ?? [])}
        renderRow={({name, productCount}, onPress) => (
          <ListRow
            leading={<IconTile icon="shape-outline" tone={selectTone(name)} />}
            title={name}
            subtitle={formatPlural(productCount, 'product')}
            onPress={onPress}
          />
        )}
        onPressItem={setEditedCategory}
        emptyView={catalogQuery.data ? emptyView : <QueryFallback query={catalogQuery} />}
        onRefresh={catalogQuery.refetch}
      />
      {editedCategory && <CategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />}
    </Screen>
  );
}
