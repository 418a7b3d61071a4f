import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Dialog } from './Dialog';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [request] = requests;
  const [hasShownDialog, setHasShownDialog] = useState(false);

  const dialogs = useMemo(() => {
    function chooseAction(options) {
      Keyboard.dismiss();
      return new Promise(resolve => setRequests(pending => [...pending, { options, resolve }]));
    }

    async function confirmAction({ confirmLabel, isDestructive, ...options }) {
      const action = {
        label: confirmLabel,
        value: true,
        variant: isDestructive ? 'destructive' : 'primary',
      };
      const tone = isDestructive ? 'error' : 'accent';
      return (await chooseAction({ tone, ...options, actions: [action] })) === true;
    }

    function confirmDiscard() {
      return confirmAction({
        icon: 'pencil-off-outline',
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
    }

    return { chooseAction, confirmAction, confirmDiscard };
  }, []);

  function handleChoose(value) {
    setRequests(pending => pending.filter(other => other !== request));
    setHasShownDialog(true);
    request.resolve(value);
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {request && <Dialog {...request.options} onChoose={handleChoose} />}
      {hasShownDialog && !request && <DoubleTapGuard />}
    </DialogContext>
  );
}

/**
 * Returns functions that show a dialog with `{ icon, title, message, cancelLabel }`:
 * - `confirmAction({ confirmLabel, isDestructive })` resolves a boolean.
 * - `chooseAction({ tone, actions: [{ label, value, variant }] })` resolves a value, or null.
 * - `confirmDiscard()` asks before unsaved input is dropped.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
