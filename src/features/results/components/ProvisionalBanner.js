import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { spacing } from '../../../theme/tokens';

const BANNERS_BY_STATUS = {
  live: {
    tone: 'warning',
    icon: 'timer-sand',
    message: 'Provisional. Medals are awarded when you finish the event.',
  },
  cancelled: {
    tone: 'error',
    icon: 'cancel',
    message: 'This event was cancelled, so no medals were awarded.',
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
