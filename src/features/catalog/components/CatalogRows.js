import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getCoverGradient } from '../../../theme/coverGradients';
import { radii } from '../../../theme/tokens';
import {
  FIELD_TYPE_OPTIONS,
  findOption,
  getRoleIcon,
  ROLE_SCOPE_OPTIONS,
  USES_LAPS_OPTIONS,
} from '../catalogOptions';
import { selectCategory } from '../catalogSlice';

// Each row describes `item` and passes its other props to ListRow.

export function CategoryRow({ item, ...rowProps }) {
  const [darkColor, brightColor] = getCoverGradient(item.id);
  const tile = (
    <View style={styles.tile}>
      <Gradient from={brightColor} to={darkColor} direction="diagonal" />
      <Icon name={item.icon} size={22} color="onCover" />
    </View>
  );
  return <ListRow leading={tile} title={item.name} {...rowProps} />;
}

export function ModeRow({ item, ...rowProps }) {
  const { icon, label } = findOption(USES_LAPS_OPTIONS, item.usesLaps);
  return <ListRow icon={icon} title={item.name} subtitle={label} {...rowProps} />;
}

export function RoleRow({ item, ...rowProps }) {
  const { label } = findOption(ROLE_SCOPE_OPTIONS, item.scope);
  return <ListRow icon={getRoleIcon(item)} title={item.name} subtitle={label} {...rowProps} />;
}

export function CustomFieldRow({ item, ...rowProps }) {
  const category = useSelector(state => selectCategory(state, item.categoryId));
  const { icon, label } = findOption(FIELD_TYPE_OPTIONS, item.type);
  const subtitle = `${label} · ${category?.name ?? 'All categories'}`;
  return <ListRow icon={icon} title={item.label} subtitle={subtitle} {...rowProps} />;
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
