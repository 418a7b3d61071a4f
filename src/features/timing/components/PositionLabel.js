import { AppText } from '../../../components/AppText';
import { hasRankingValue, isRanked } from '../../../domain/standings';

const PODIUM_SIZE = 3;

/** "P3", in the accent colour while a recorded value holds a medal position. */
export function PositionLabel({ standing, rankingMethod, style }) {
  const isOnPodium =
    standing.position <= PODIUM_SIZE &&
    isRanked(standing) &&
    hasRankingValue(standing, rankingMethod);
  return (
    <AppText weight="bold" color={isOnPodium ? 'accentText' : 'textMuted'} isTabular style={style}>
      P{standing.position}
    </AppText>
  );
}
