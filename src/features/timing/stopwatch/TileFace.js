import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChangeFlash } from '../../../components/ChangeFlash';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { MS_PER_HOUR } from '../../../domain/lapTime';
import { FINISH_STATUSES } from '../../../domain/standingLabels';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { EntrantName } from '../components/EntrantName';
import { PositionLabel } from '../components/PositionLabel';
import { LapProgress } from './LapProgress';
import { getTileReadout } from './tileContent';

// Beyond this text scale a lap time and its counter no longer share a line.
const MAX_READOUT_SCALE = 1.1;

/** What a stopwatch tile shows. `timing` is `{ clockState, lastLap, highlight }`. */
export function TileFace({ event, standing, timing, isPressed }) {
  const styles = useStyles();
  const { clockState, lastLap, highlight } = timing;
  const readout = getTileReadout(timing);
  const completedCount = lastLap?.lap ?? 0;
  return (
    <View style={[styles.face, styles[clockState], isPressed && styles.pressed]}>
      {/* The key stops a recycled tile from flashing when it takes another entrant. */}
      <ChangeFlash key={standing.id} value={standing.lapCount} />
      {clockState === 'running' && (
        <View
          style={[StyleSheet.absoluteFill, styles.edge, { borderBottomColor: standing.color }]}
        />
      )}
      <Row gap={spacing.xs}>
        <EntrantName
          entrant={standing}
          color={clockState === 'excluded' ? 'textMuted' : 'text'}
          style={styles.name}
        />
        <PositionLabel standing={standing} rankingMethod={event.rankingMethod} />
      </Row>
      <Row gap={spacing.xs} testID="fixed-size-readout">
        <AppText
          variant={lastLap?.ms >= MS_PER_HOUR ? 'body' : 'subtitle'}
          weight={clockState === 'idle' ? 'medium' : 'bold'}
          color={readout.color}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_READOUT_SCALE}
          style={[
            styles.readout,
            highlight === 'invalid' && clockState !== 'idle' && styles.invalid,
          ]}
        >
          {readout.text}
        </AppText>
        {clockState === 'full' && <Icon name="flag-checkered" size={18} />}
        {clockState === 'excluded' && (
          <Chip label={FINISH_STATUSES[standing.finishStatus].code} tone="error" />
        )}
        {(clockState === 'idle' || clockState === 'running') && (
          <AppText
            variant="caption"
            weight="medium"
            color="textMuted"
            isTabular
            maxFontSizeMultiplier={MAX_READOUT_SCALE}
          >
            {completedCount}/{event.laps}
          </AppText>
        )}
      </Row>
      <LapProgress completedCount={completedCount} lapCount={event.laps} color={standing.color} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  face: {
    height: 98,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  idle: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  excluded: { backgroundColor: colors.background },
  pressed: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  edge: { borderBottomWidth: 4, borderRadius: radii.button - 1 },
  name: { flex: 1, fontSize: 15 },
  readout: { flex: 1 },
  invalid: { textDecorationLine: 'line-through' },
}));
