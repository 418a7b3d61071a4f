import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { spacing } from '../../../theme/tokens';

const BANNERS_BY_STATUS = {
  live: {
    tone: 'warning',
    icon: 'timer-sand',
    message: 'Provisional. Medals come at the finish.',
  },
  cancelled: {
    tone: 'error',
    icon: 'cancel',
    message: 'Event cancelled. No medals or points.',
  },
};

/** Says why an unfinished event has no medals. */
export function ProvisionalBanner({ status }) {
  const bannerProps = BANNERS_BY_STATUS[status];
  return bannerProps ? <Banner {...bannerProps} style={styles.banner} /> : null;
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
