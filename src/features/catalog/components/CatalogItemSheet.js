import { yupResolver } from '@hookform/resolvers/yup';
import pick from 'lodash/pick';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/form/FormField';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { Sheet, SheetScrollView, useSheetDismissGuard } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { formatUsage, listReferrers } from '../../../domain/catalogRules';
import {
  CATALOG_NOUNS,
  CATALOG_SCHEMAS,
  getCatalogItemName,
  getCatalogSchemaContext,
} from '../../../domain/catalogSchemas';
import { createId } from '../../../store/createId';
import { selectCatalogRecords } from '../catalogSelectors';
import { deleteCatalogItem, saveCatalogItem } from '../catalogThunks';
import { CATALOG_VIEWS } from '../catalogViews';

// The names that are taken depend on the form's own values, such as a role's scope.
function resolveValues(values, { collection, itemId, savedItems }, options) {
  const context = getCatalogSchemaContext(collection, { ...values, id: itemId }, savedItems);
  return yupResolver(CATALOG_SCHEMAS[collection])(values, context, options);
}

function CatalogItemForm({ collection, item, onClose }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const { Fields, nameProperty, namePlaceholder, initialValues } = CATALOG_VIEWS[collection];
  const noun = CATALOG_NOUNS[collection];
  // A new category needs its id before it is saved, because the id determines its cover.
  const [itemId] = useState(() => item?.id ?? createId());
  const records = useSelector(selectCatalogRecords);
  const referrers = useMemo(
    () => listReferrers(collection, itemId, records),
    [collection, itemId, records],
  );
  const isInUse = referrers.length > 0;

  const { control, handleSubmit, formState } = useForm({
    defaultValues: item ? pick(item, Object.keys(initialValues)) : initialValues,
    resolver: resolveValues,
    context: { collection, itemId, savedItems: records[collection] },
  });
  useSheetDismissGuard(formState.isDirty);

  async function writeAndClose(thunk) {
    const { isSuccess } = await dispatch(thunk);
    if (isSuccess) {
      onClose();
    }
  }

  const handleSavePress = handleSubmit(fields =>
    writeAndClose(saveCatalogItem({ collection, itemId, fields })),
  );

  function confirmDeletion() {
    return confirmAction({
      icon: 'trash-can-outline',
      title: `Delete ${getCatalogItemName(item)}?`,
      message: `Nothing uses this ${noun}, so your events and teams stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  async function handleDeletePress() {
    // An item in use skips the confirmation: the thunk refuses it with a toast that names the use.
    if (isInUse || (await confirmDeletion())) {
      await writeAndClose(deleteCatalogItem({ collection, itemId }));
    }
  }

  return (
    <>
      <SheetScrollView>
        <FormField
          control={control}
          name={nameProperty}
          label="Name"
          placeholder={namePlaceholder}
        />
        <Fields
          control={control}
          itemId={itemId}
          lockReason={isInUse ? `This can’t change while ${formatUsage(referrers)}.` : null}
        />
      </SheetScrollView>
      <Row gap={10}>
        {item && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label="Delete"
            accessibilityLabel={`Delete ${noun}`}
            flex={2}
            onPress={handleDeletePress}
          />
        )}
        <Button label={`Save ${noun}`} flex={3} onPress={handleSavePress} />
      </Row>
    </>
  );
}

/** Edits `item` of a catalog `collection`, or a new item when `item` is null. */
export function CatalogItemSheet({ collection, item, onClose }) {
  return (
    <Sheet title={`${item ? 'Edit' : 'New'} ${CATALOG_NOUNS[collection]}`} onClose={onClose}>
      <CatalogItemForm collection={collection} item={item} onClose={onClose} />
    </Sheet>
  );
}
