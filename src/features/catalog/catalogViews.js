import { CATEGORY_ICON_OPTIONS } from './catalogOptions';
import { CategoryRow, CustomFieldRow, ModeRow, RoleRow } from './components/CatalogRows';
import { CategoryFields } from './components/CategoryFields';
import { CustomFieldFields } from './components/CustomFieldFields';
import { ModeFields } from './components/ModeFields';
import { RoleFields } from './components/RoleFields';

/** How each catalog collection is listed and edited. `Fields` follows the name in its editor. */
export const CATALOG_VIEWS = {
  categories: {
    title: 'Categories',
    ItemRow: CategoryRow,
    Fields: CategoryFields,
    nameProperty: 'name',
    namePlaceholder: 'Like Battle royale',
    initialValues: { name: '', icon: CATEGORY_ICON_OPTIONS[0].value },
    emptyState: {
      icon: 'shape-outline',
      title: 'Play something else?',
      message: 'Add a category for any game. It gets its own icon and event cover.',
    },
  },
  modes: {
    title: 'Modes',
    ItemRow: ModeRow,
    Fields: ModeFields,
    nameProperty: 'name',
    namePlaceholder: 'Like Endurance',
    initialValues: { name: '', usesLaps: true },
    emptyState: {
      icon: 'timer-outline',
      title: 'Run another format?',
      message: 'Add a mode such as Endurance or Best of three, with laps or without.',
    },
  },
  roles: {
    title: 'Roles',
    ItemRow: RoleRow,
    Fields: RoleFields,
    nameProperty: 'name',
    namePlaceholder: 'Like Marshal',
    initialValues: { name: '', scope: 'event' },
    emptyState: {
      icon: 'badge-account-outline',
      title: 'Have a bigger crew?',
      message: 'Add a role such as Marshal for your rosters, or Coach for your teams.',
    },
  },
  customFields: {
    title: 'Custom fields',
    ItemRow: CustomFieldRow,
    Fields: CustomFieldFields,
    nameProperty: 'label',
    namePlaceholder: 'Like Track',
    initialValues: { label: '', type: 'text', categoryId: null },
    emptyState: {
      icon: 'form-textbox',
      title: 'No custom fields yet',
      message: 'Add a field such as Track or Entry fee, and fill it in for each event.',
    },
  },
};
