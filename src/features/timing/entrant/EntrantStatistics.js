import max from 'lodash/max';
import round from 'lodash/round';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import {
  formatOptionalDuration,
  formatScore,
  formatTotalTime,
} from '../../../domain/standingLabels';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

function listScoreStatistics({ scores, totalScore }) {
  return [
    ['Best', formatScore(max(scores.map(({ score }) => score)) ?? null)],
    ['Average', formatScore(totalScore === null ? null : round(totalScore / scores.length, 1))],
    ['Total', formatScore(totalScore)],
  ];
}

function listLapStatistics(standing, rankingMethod) {
  const { bestLapMs, totalMs, lapCount } = standing;
  return [
    ['Best', formatOptionalDuration(bestLapMs)],
    ['Average', formatOptionalDuration(totalMs === null ? null : round(totalMs / lapCount))],
    ['Total', formatTotalTime(standing, rankingMethod)],
  ];
}

export function EntrantStatistics({ standing, rankingMethod }) {
  const styles = useStyles();
  const statistics =
    rankingMethod === 'totalScore'
      ? listScoreStatistics(standing)
      : listLapStatistics(standing, rankingMethod);
  return (
    <Row gap={6} isWrapping>
      {statistics.map(([label, text]) => (
        <View key={label} style={styles.tile}>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          <AppText variant="subtitle" isTabular>
            {text}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
