const BOOLEAN_LABELS = { true: 'Yes', false: 'No' };

/** Returns the custom fields that apply to every category or to `categoryId`. */
export function listCategoryFields(customFields, categoryId) {
  return customFields.filter(field => field.categoryId === null || field.categoryId === categoryId);
}

/** Returns `[{ label, text }]` for each custom field that has a value in `event`. */
export function listCustomValues(event, customFields) {
  return listCategoryFields(customFields, event.categoryId)
    .filter(field => event.customValues[field.id])
    .map(field => {
      const value = event.customValues[field.id];
      return { label: field.label, text: field.type === 'bool' ? BOOLEAN_LABELS[value] : value };
    });
}
