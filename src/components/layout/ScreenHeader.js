import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Fill } from '../Fill';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

/** A stack screen's header. `isModal` shows Close in place of Back; `children` are its actions. */
export function ScreenHeader({ title, subtitle, isModal, onBack, children }) {
  return (
    <Row gap={10} style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack}
      />
      <Fill>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={subtitle && styles.compactTitle}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: spacing.sm, paddingBottom: 10 },
  compactTitle: { fontSize: 18 },
});
