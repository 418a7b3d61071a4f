import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing, TOUCH_TARGET } from '../../../theme/tokens';
import { clearLapTime, mergeLapTimes, setLapValidity, splitLapTime } from '../lapThunks';

/** The corrections of a filled cell. The sheet stays open and shows their effect. */
export function LapCorrections({ eventId, cell, isInvalid, onCorrect }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [pressCount, setPressCount] = useState(0);

  function dispatchCorrection(thunk) {
    setPressCount(pressCount + 1);
    dispatch(thunk);
    onCorrect();
  }

  const payload = { eventId, ...cell };
  const corrections = [
    { label: 'Clear', icon: 'eraser', thunk: clearLapTime(payload) },
    {
      label: isInvalid ? 'Mark valid' : 'Mark invalid',
      icon: isInvalid ? 'check' : 'cancel',
      thunk: setLapValidity({ ...payload, isInvalid: !isInvalid }),
    },
    { label: 'Split in two', icon: 'call-split', thunk: splitLapTime(payload) },
    { label: 'Merge with next', icon: 'call-merge', thunk: mergeLapTimes(payload) },
  ];
  return (
    <Row gap={6} style={styles.row}>
      {corrections.map(({ label, icon, thunk }) => (
        <Touchable key={label} onPress={() => dispatchCorrection(thunk)} style={styles.button}>
          <Icon name={icon} size={17} color="accentText" />
          <AppText variant="caption" weight="medium" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
      {pressCount > 0 && <DoubleTapGuard key={pressCount} />}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
