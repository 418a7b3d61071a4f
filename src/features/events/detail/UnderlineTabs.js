import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/ThemeContext';

export function UnderlineTabs({ labels, selectedLabel, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {labels.map(label => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(label)}
            style={styles.tab}
          >
            <AppText
              variant="subtitle"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {label}
            </AppText>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tabList: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: { flex: 1, height: 46, alignItems: 'center', justifyContent: 'center' },
  underline: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
