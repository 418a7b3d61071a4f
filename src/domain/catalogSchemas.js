import { boolean, object, string } from 'yup';
import { MAX_CATALOG_NAME_LENGTH } from './limits';
import { createUniqueNameSchema } from './nameSchema';

export const CATALOG_NOUNS = {
  categories: 'category',
  modes: 'mode',
  roles: 'role',
  customFields: 'field',
};

function createNameSchema(collection) {
  return createUniqueNameSchema({
    maxLength: MAX_CATALOG_NAME_LENGTH,
    duplicateMessage: `There is already a ${CATALOG_NOUNS[collection]} with this name`,
  });
}

/** The editable fields of each collection. Validate with the context of getCatalogSchemaContext. */
export const CATALOG_SCHEMAS = {
  categories: object({ name: createNameSchema('categories'), icon: string().required() }),
  modes: object({ name: createNameSchema('modes'), usesLaps: boolean().required() }),
  roles: object({
    name: createNameSchema('roles'),
    scope: string().oneOf(['event', 'team']).required(),
  }),
  customFields: object({
    label: createNameSchema('customFields'),
    type: string().oneOf(['text', 'number', 'bool']).required(),
    categoryId: string().nullable().defined(),
  }),
};

export function getCatalogItemName(item) {
  return item.name ?? item.label;
}

/** False for two items that no list shows together, such as an event role and a team role. */
function isListedWith(collection, item, otherItem) {
  if (collection === 'roles') {
    return item.scope === otherItem.scope;
  }
  if (collection === 'customFields') {
    return !item.categoryId || !otherItem.categoryId || item.categoryId === otherItem.categoryId;
  }
  return true;
}

/** Returns the context under which `item` needs a name that no item listed with it has. */
export function getCatalogSchemaContext(collection, item, savedItems) {
  const takenNames = savedItems
    .filter(savedItem => savedItem.id !== item.id && isListedWith(collection, item, savedItem))
    .map(getCatalogItemName);
  return { takenNames };
}
