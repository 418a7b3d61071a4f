import { Dialog, Portal } from 'react-native-paper';
import { LoadingState } from '../../../components/LoadingState';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

/** Blocks every touch and the back button while it is mounted. */
export function ProgressDialog({ label }) {
  const styles = useStyles();
  return (
    <Portal>
      <Dialog visible dismissable={false} style={styles.dialog}>
        <LoadingState label={label} />
      </Dialog>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    minWidth: 220,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
