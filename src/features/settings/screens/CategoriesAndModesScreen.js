import { CatalogManager } from '../../catalog/components/CatalogManager';

export function CategoriesAndModesScreen({ navigation }) {
  return (
    <CatalogManager
      title="Categories and modes"
      collections={['categories', 'modes']}
      onBack={navigation.goBack}
    />
  );
}
