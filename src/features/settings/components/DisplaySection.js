import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Toggle } from '../../../components/Toggle';
import { spacing } from '../../../theme/tokens';
import { saveSettings, selectSettings } from '../settingsSlice';

const TIME_FORMAT_OPTIONS = [
  { value: '12h', label: '12h' },
  { value: '24h', label: '24h' },
];

const THEMES = {
  system: { label: 'Same as phone', icon: 'cellphone' },
  light: { label: 'Light', icon: 'white-balance-sunny' },
  dark: { label: 'Dark', icon: 'weather-night' },
};

export function DisplaySection() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);

  function handleTipsChange(tipsEnabled) {
    const message = `Tips turned ${tipsEnabled ? 'on' : 'off'}`;
    dispatch(saveSettings({ fields: { tipsEnabled }, message }));
  }

  function handleTimeFormatChange(timeFormat) {
    dispatch(saveSettings({ fields: { timeFormat }, message: `Time format set to ${timeFormat}` }));
  }

  const themeActions = Object.entries(THEMES).map(([theme, { label, icon }]) => ({
    label,
    icon,
    isSelected: theme === settings.theme,
    onPress: () => dispatch(saveSettings({ fields: { theme }, message: 'Theme saved' })),
  }));

  return (
    <>
      <ListGroup label="Display">
        <ListRow
          icon="lightbulb-on-outline"
          title="Tips"
          control={<Toggle label="Tips" value={settings.tipsEnabled} onChange={handleTipsChange} />}
        />
        <ListRow
          icon="clock-outline"
          title="Time format"
          control={
            <SegmentedControl
              options={TIME_FORMAT_OPTIONS}
              value={settings.timeFormat}
              onChange={handleTimeFormatChange}
              style={styles.timeFormat}
            />
          }
        />
        <ListRow
          icon="theme-light-dark"
          title="Theme"
          subtitle={THEMES[settings.theme].label}
          hasChevron
          onPress={() => setIsThemeSheetOpen(true)}
        />
      </ListGroup>
      {isThemeSheetOpen && (
        <ActionSheet
          title="Theme"
          actions={themeActions}
          onClose={() => setIsThemeSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeFormat: { width: 118, marginVertical: spacing.sm },
});
