import moment from 'moment';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_STYLE = {
  padding: 16,
  border: '1px solid gray',
  borderRadius: 12,
  font: '20px Outfit-Medium',
};

export function BrowserDateTimePicker({ mode, value, isDark, onChange }) {
  function handleChange(event) {
    if (event.target.value !== '') {
      onChange(moment(event.target.value, INPUT_FORMATS[mode]).toDate());
    }
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={moment(value).format(INPUT_FORMATS[mode])}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
