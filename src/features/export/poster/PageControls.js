import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Fill } from '../../../components/Fill';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { GUTTER, spacing } from '../../../theme/tokens';

export function PageControls({ pages, pageIndex, isDisabled, onChange }) {
  const rows = pages[pageIndex];
  return (
    <Row style={styles.controls}>
      <IconButton
        icon="chevron-left"
        label="Previous image"
        variant="round"
        color="text"
        isDisabled={isDisabled || pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Fill aria-live="polite">
        <AppText variant="subtitle" isTabular isCentered>
          {pageIndex + 1} of {pages.length}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          Positions {rows[0].position} to {rows.at(-1).position}
        </AppText>
      </Fill>
      <IconButton
        icon="chevron-right"
        label="Next image"
        variant="round"
        color="text"
        isDisabled={isDisabled || pageIndex === pages.length - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
