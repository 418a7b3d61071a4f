import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { createDateTimePicker } from './dateTimePicker';

// Jest resolves only the library's iOS files, so its component is mocked for both platforms.
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const INITIAL_DATE = new Date('2027-03-05T18:00:00Z');
const CHOSEN_DATE = new Date('2027-03-06T19:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 } };

function getLibraryProps() {
  return DateTimePicker.mock.lastCall[0];
}

function renderPicker(platform, initialProps) {
  setPlatform(platform);
  const { Picker } = createDateTimePicker();
  const createElement = props => (
    <Picker mode="date" value={INITIAL_DATE} onChange={() => {}} onDismiss={() => {}} {...props} />
  );
  const { rerender } = render(createElement(initialProps));
  return { rerenderPicker: props => rerender(createElement(props)) };
}

test.each([
  ['android', false],
  ['ios', true],
])('isInline on %s is %s', (platform, expected) => {
  setPlatform(platform);

  expect(createDateTimePicker().isInline).toBe(expected);
});

test.each(PLATFORMS)('Picker on %s passes the chosen date to the latest onChange', platform => {
  const onChange = jest.fn();
  const { rerenderPicker } = renderPicker(platform);
  rerenderPicker({ onChange });

  getLibraryProps().onValueChange(CHANGE_EVENT, CHOSEN_DATE);

  expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
});

describe('Picker on android', () => {
  test.each(['value', 'onValueChange', 'onDismiss'])(
    'keeps %s identical across renders, so the dialog does not reopen',
    propName => {
      const { rerenderPicker } = renderPicker('android');
      const initialProp = getLibraryProps()[propName];

      rerenderPicker({ value: CHOSEN_DATE });

      expect(getLibraryProps()[propName]).toBe(initialProp);
    },
  );

  test('passes is24Hour to the time dialog', () => {
    renderPicker('android', { mode: 'time', is24Hour: true });

    expect(getLibraryProps()).toMatchObject({ mode: 'time', is24Hour: true });
  });

  test('calls onDismiss when the dialog is cancelled', () => {
    const onDismiss = jest.fn();
    renderPicker('android', { onDismiss });

    getLibraryProps().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('calls onDismiss when the dialog fails to open', () => {
    silenceErrorLog();
    const onDismiss = jest.fn();
    renderPicker('android', { onDismiss });

    getLibraryProps().onError(new Error('not attached to an Activity'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('Picker on ios', () => {
  test.each([
    [true, 'en-GB'],
    [false, 'en-US'],
  ])('maps is24Hour %s to the locale %s', (is24Hour, expectedLocale) => {
    renderPicker('ios', { mode: 'time', is24Hour });

    expect(getLibraryProps().locale).toBe(expectedLocale);
  });

  test('maps isDark to themeVariant', () => {
    renderPicker('ios', { isDark: true });

    expect(getLibraryProps().themeVariant).toBe('dark');
  });
});
