import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

const COLUMN_COUNT = 6;

/**
 * A radio group of pictures in rows of six. `options` is `[{ value, label }]`, and the component
 * `Option` draws one from `value` and `isSelected`.
 */
export function OptionGrid({ label, options, value, onChange, Option }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(options, COLUMN_COUNT).map(rowOptions => (
        <Row key={rowOptions[0].value} gap={spacing.xs}>
          {rowOptions.map(option => (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <Option value={option.value} isSelected={option.value === value} />
            </Touchable>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  option: { flex: 1, height: TOUCH_TARGET, borderRadius: radii.field },
});
