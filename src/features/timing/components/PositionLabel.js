import { AppText } from '../../../components/AppText';
import { getProvisionalMedal } from '../../../domain/ordering';

/** "P3", in the accent colour while the position would earn a medal. */
export function PositionLabel({ standing, rankingMethod, style }) {
  const isOnPodium = getProvisionalMedal(standing, rankingMethod) !== null;
  return (
    <AppText weight="bold" color={isOnPodium ? 'accentText' : 'textMuted'} isTabular style={style}>
      P{standing.position}
    </AppText>
  );
}
