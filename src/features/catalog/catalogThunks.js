import { planCatalogDeletion, planCatalogSave } from '../../domain/catalogRules';
import { getCatalogItemName } from '../../domain/catalogSchemas';
import { createId } from '../../store/createId';
import { createWriteThunk, DELETE_FAILURE_MESSAGE } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { selectCatalogRecords } from './catalogSelectors';

/** Saves a custom category, mode, role or field. Its value is the saved record. */
export const saveCatalogItem = createWriteThunk(
  async ({ collection, itemId = createId(), fields }, { dispatch, getState, commitChanges }) => {
    const records = selectCatalogRecords(getState());
    const change = planCatalogSave({ collection, itemId, fields }, records);
    await commitChanges([change]);
    dispatch(toastShown({ message: `${getCatalogItemName(change.after)} saved` }));
    return change.after;
  },
);

export const deleteCatalogItem = createWriteThunk(
  async ({ collection, itemId }, { dispatch, getState, commitChanges }) => {
    const change = planCatalogDeletion({ collection, itemId }, selectCatalogRecords(getState()));
    await commitChanges([change]);
    dispatch(toastShown({ message: `${getCatalogItemName(change.before)} deleted` }));
  },
  DELETE_FAILURE_MESSAGE,
);
