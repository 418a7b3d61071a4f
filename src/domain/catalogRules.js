import {
  CATALOG_NOUNS,
  CATALOG_SCHEMAS,
  getCatalogItemName,
  getCatalogSchemaContext,
} from './catalogSchemas';
import { RuleError } from './RuleError';
import { formatNameList } from './text';
import { validateFields } from './validateFields';

// `records` holds arrays: the four catalog collections, `events` (event records) and `teams`.

const REFERRER_FINDERS = {
  categories: (categoryId, { events, customFields }) =>
    [...events, ...customFields].filter(record => record.categoryId === categoryId),
  modes: (modeId, { events }) => events.filter(event => event.modeId === modeId),
  roles: (roleId, { events, teams }) => [
    ...events.filter(event => event.roster.some(member => member.roleIds.includes(roleId))),
    ...teams.filter(team => team.members.some(member => member.roleId === roleId)),
  ],
  customFields: (fieldId, { events }) =>
    events.filter(event => Object.hasOwn(event.customValues, fieldId)),
};

// The property that referring records were saved under, and so must not change beneath them.
const LOCKED_PROPERTIES = {
  modes: { property: 'usesLaps', subject: 'whether this mode uses laps' },
  roles: { property: 'scope', subject: 'where this role applies' },
  customFields: { property: 'type', subject: 'this field’s type' },
};

/** Returns the events, teams and custom fields that refer to a catalog item. */
export function listReferrers(collection, itemId, records) {
  return REFERRER_FINDERS[collection](itemId, records);
}

/** Formats "Friday Kart Cup uses it" or "Friday Kart Cup and the Track field use it". */
export function formatUsage(referrers) {
  const names = referrers.map(referrer => referrer.name ?? `the ${referrer.label} field`);
  return `${formatNameList(names)} ${names.length === 1 ? 'uses' : 'use'} it`;
}

function assertLockedPropertyUnchanged(collection, { before, after }, referrers) {
  const lock = LOCKED_PROPERTIES[collection];
  if (lock && referrers.length > 0 && before[lock.property] !== after[lock.property]) {
    throw new RuleError(`You can’t change ${lock.subject} while ${formatUsage(referrers)}`);
  }
}

function assertValuesStayVisible({ categoryId }, referringEvents) {
  const excludedEvents = referringEvents.filter(
    event => categoryId !== null && event.categoryId !== categoryId,
  );
  if (excludedEvents.length > 0) {
    throw new RuleError(
      `You can’t limit this field to that category while ${formatUsage(excludedEvents)}`,
    );
  }
}

function findEditableItem(collection, itemId, records) {
  const item = records[collection].find(({ id }) => id === itemId);
  if (item?.builtIn) {
    throw new RuleError(`${item.name} is built in, so it can’t be changed or deleted`);
  }
  return item ?? null;
}

/** Returns the change that saves `fields` as the item `itemId`, new or not, or throws a RuleError. */
export function planCatalogSave({ collection, itemId, fields }, records) {
  const before = findEditableItem(collection, itemId, records);
  const context = getCatalogSchemaContext(
    collection,
    { ...fields, id: itemId },
    records[collection],
  );
  const item = { id: itemId, ...validateFields(CATALOG_SCHEMAS[collection], fields, context) };
  const isField = collection === 'customFields';
  const change = { collection, before, after: isField ? item : { ...item, builtIn: false } };

  const referrers = listReferrers(collection, itemId, records);
  assertLockedPropertyUnchanged(collection, change, referrers);
  if (isField) {
    assertValuesStayVisible(item, referrers);
  }
  return change;
}

/** Returns the change that deletes an unused custom item, or throws a RuleError. */
export function planCatalogDeletion({ collection, itemId }, records) {
  const item = findEditableItem(collection, itemId, records);
  if (!item) {
    throw new RuleError(`This ${CATALOG_NOUNS[collection]} no longer exists`);
  }
  const referrers = listReferrers(collection, itemId, records);
  if (referrers.length > 0) {
    throw new RuleError(
      `You can’t delete ${getCatalogItemName(item)} while ${formatUsage(referrers)}`,
    );
  }
  return { collection, before: item, after: null };
}
