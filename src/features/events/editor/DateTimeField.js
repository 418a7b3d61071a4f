import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { FieldButton } from '../../../components/form/FieldButton';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Sheet } from '../../../components/overlay/Sheet';
import { combineDateAndTime } from '../../../domain/eventSchedule';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeContext';
import { selectTimeFormat } from '../../settings/settingsSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { FieldRow } from './FieldRow';

const MAX_LENGTH_WITHOUT_YEAR = 'Wed 29 Nov'.length;
const WIDTH_WITHOUT_YEAR = 164;
const WIDTH_WITH_YEAR = 210;

/** Presents the device's picker while mounted: in a sheet if it is inline, else as its own dialog. */
function DevicePicker({ label, mode, value, onChange, onClose }) {
  const { isInline, Picker } = useServices().dateTimePicker;
  const { isDark } = useTheme();
  const timeFormat = useSelector(selectTimeFormat);

  function handleChange(date) {
    if (!isInline) {
      onClose();
    }
    onChange(date);
  }

  const picker = (
    <Picker
      mode={mode}
      value={new Date(value)}
      is24Hour={timeFormat === '24h'}
      isDark={isDark}
      onChange={handleChange}
      onDismiss={onClose}
    />
  );
  if (!isInline) {
    return picker;
  }
  return (
    <Sheet title={label} onClose={onClose}>
      {picker}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

function PickerField({ label, icon, text, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label}>
      <FieldButton label={label} icon={icon} text={text} onPress={handlePress} />
      {isOpen && <DevicePicker label={label} onClose={() => setIsOpen(false)} {...pickerProps} />}
    </FieldFrame>
  );
}

/** A date field and a time field that edit one ISO instant. */
export function DateTimeField({ value, onChange }) {
  const { formatDate, formatTime } = useDateFormats();
  const dateText = formatDate(value);
  const hasYear = dateText.length > MAX_LENGTH_WITHOUT_YEAR;
  return (
    <FieldRow minColumnWidth={hasYear ? WIDTH_WITH_YEAR : WIDTH_WITHOUT_YEAR}>
      <PickerField
        label="Date"
        icon="calendar-blank-outline"
        text={dateText}
        mode="date"
        value={value}
        onChange={date => onChange(combineDateAndTime({ date, time: value }))}
      />
      <PickerField
        label="Time"
        icon="clock-outline"
        text={formatTime(value)}
        mode="time"
        value={value}
        onChange={time => onChange(combineDateAndTime({ date: value, time }))}
      />
    </FieldRow>
  );
}
