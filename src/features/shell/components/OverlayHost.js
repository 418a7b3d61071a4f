import { KeyboardAvoidingView } from 'react-native';
import { Portal } from 'react-native-paper';
import { Fill } from '../../../components/Fill';
import { DialogProvider } from '../../../components/overlay/DialogProvider';
import { OpenSheetProvider } from '../../../components/overlay/OpenSheetContext';
import { ToastOffsetProvider } from '../../../components/overlay/ToastOffsetContext';
import { createStylesHook } from '../../../theme/ThemeContext';
import { ToastHost } from './ToastHost';

/** Stacks screens, sheets, the dialog and the toast, and keeps all of them above the keyboard. */
export function OverlayHost({ children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <Fill>
        <ToastOffsetProvider>
          <DialogProvider>
            <OpenSheetProvider>
              <Portal.Host>{children}</Portal.Host>
            </OpenSheetProvider>
          </DialogProvider>
          <ToastHost />
        </ToastOffsetProvider>
      </Fill>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.background },
}));
