import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EventCover } from '../../../components/EventCover';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormField } from '../../../components/form/FormField';
import { OptionGrid } from '../../../components/form/OptionGrid';
import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { CATEGORY_ICON_OPTIONS } from '../catalogOptions';

function IconOption({ value: icon, isSelected }) {
  const styles = useStyles();
  return (
    <View style={[styles.option, isSelected && styles.selectedOption]}>
      <Icon name={icon} size={24} color={isSelected ? 'onAccent' : 'textMuted'} />
    </View>
  );
}

export function CategoryFields({ control, itemId }) {
  const styles = useStyles();
  const { name, icon } = useWatch({ control });
  return (
    <>
      <FieldFrame label="Icon">
        <FormField
          as={OptionGrid}
          control={control}
          name="icon"
          label="Icon"
          options={CATEGORY_ICON_OPTIONS}
          Option={IconOption}
        />
      </FieldFrame>
      <EventCover category={{ id: itemId, icon }} iconSize={88} style={styles.cover}>
        <AppText variant="label" color="onCover">
          Event cover
        </AppText>
        <AppText variant="title" color="onCover" numberOfLines={1}>
          {name.trim() || 'Your category'}
        </AppText>
      </EventCover>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { backgroundColor: colors.accent },
  cover: { gap: 2, padding: spacing.lg, borderRadius: radii.button },
}));
