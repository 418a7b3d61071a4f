import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatInteger, formatNameList } from '../../../domain/text';
import { createStylesHook } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

function describeSheet({ headerLineNumber, ignoredHeaders }) {
  if (headerLineNumber === null) {
    return 'Read as a list of names';
  }
  const columnNote =
    ignoredHeaders.length > 0 ? `Ignoring ${formatNameList(ignoredHeaders)}` : 'Every column read';
  return `Header on line ${headerLineNumber} · ${columnNote}`;
}

/** The sheet's source and layout above `figures`, which is `[{ label, count, color }]`. */
export function SummaryCard({ request, figures, onChangePress }) {
  const styles = useStyles();
  const { fileName, sheet } = request;
  return (
    <Card>
      <ListRow
        icon={fileName ? 'file-table-outline' : 'clipboard-text-outline'}
        title={fileName ?? 'Pasted text'}
        subtitle={describeSheet(sheet)}
        control={
          <Button
            variant="secondary"
            isCompact
            label={fileName ? 'Change' : 'Edit'}
            onPress={onChangePress}
          />
        }
      />
      <View style={styles.figures}>
        {figures.map(({ label, count, color }, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${formatInteger(count)}`}
            style={[styles.figure, index > 0 && styles.laterFigure]}
          >
            <AppText variant="title" color={count > 0 ? color : 'textMuted'} isTabular>
              {formatInteger(count)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  figures: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: { flex: 1, alignItems: 'center' },
  laterFigure: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
