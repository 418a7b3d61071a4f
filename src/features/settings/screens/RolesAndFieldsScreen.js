import { CatalogManager } from '../../catalog/components/CatalogManager';

export function RolesAndFieldsScreen({ navigation }) {
  return (
    <CatalogManager
      title="Roles and fields"
      collections={['roles', 'customFields']}
      onBack={navigation.goBack}
    />
  );
}
