import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatPointsScheme } from '../../../domain/pointsScheme';
import { selectCatalog } from '../../catalog/catalogSelectors';
import { saveSettings, selectSettings } from '../settingsSlice';
import { PointsSchemeSheet } from './PointsSchemeSheet';

function formatCustomCount(items) {
  const customCount = items.filter(item => !item.builtIn).length;
  return customCount > 0 ? `${customCount} of your own` : 'Add your own';
}

export function EventSettingsSection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { pointsScheme } = useSelector(selectSettings);
  const { categories, modes, roles, customFields } = useSelector(selectCatalog);
  const [isPointsSheetOpen, setIsPointsSheetOpen] = useState(false);

  function savePointsScheme(nextScheme) {
    return dispatch(
      saveSettings({ fields: { pointsScheme: nextScheme }, message: 'Default points saved' }),
    );
  }

  return (
    <>
      <ListGroup label="Events">
        <ListRow
          icon="trophy-outline"
          title="Default points"
          subtitle={formatPointsScheme(pointsScheme)}
          hasChevron
          onPress={() => setIsPointsSheetOpen(true)}
        />
        <ListRow
          icon="shape-outline"
          title="Categories and modes"
          subtitle={formatCustomCount([...categories, ...modes])}
          hasChevron
          onPress={() => navigation.navigate('CategoriesAndModes')}
        />
        <ListRow
          icon="form-textbox"
          title="Roles and custom fields"
          subtitle={formatCustomCount([...roles, ...customFields])}
          hasChevron
          onPress={() => navigation.navigate('RolesAndFields')}
        />
      </ListGroup>
      {isPointsSheetOpen && (
        <PointsSchemeSheet
          title="Default points"
          subtitle="For events that you start from now on."
          pointsScheme={pointsScheme}
          onSave={savePointsScheme}
          onClose={() => setIsPointsSheetOpen(false)}
        />
      )}
    </>
  );
}
