import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

/** A small spreadsheet that shows the expected columns. The first of `rows` is its header. */
export function ExampleSheet({ rows, note }) {
  const styles = useStyles();
  return (
    <FieldFrame label="Example" hint={note}>
      <View
        accessible
        role="img"
        aria-label={`A sheet with the columns ${rows[0].join(', ')}`}
        style={styles.sheet}
      >
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
            {cells.map((cell, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, columnIndex > 0 && styles.laterCell]}>
                <AppText
                  variant="caption"
                  weight={rowIndex === 0 ? 'semiBold' : 'regular'}
                  color={rowIndex === 0 ? 'accentText' : 'textMuted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {cell}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.accentTint },
  body: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, padding: spacing.sm },
  laterCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
