import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { undoLastChange } from '../undoLastChange';
import { selectCanUndo } from '../undoSlice';

// The typeface's own space is too narrow to separate two labels.
const EN_SPACE = '\u2002';

export function LiveHeader({ event }) {
  const eventId = event.id;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canUndo = useSelector(state => selectCanUndo(state, eventId));
  const subtitle = (
    <>
      <Icon name="circle" size={8} color="error" />
      <AppText variant="caption" weight="bold" color="error">
        {`${EN_SPACE}LIVE${EN_SPACE}`}
      </AppText>
      <AppText variant="caption" color="textMuted">
        Round {event.currentRound} of {event.rounds}
      </AppText>
    </>
  );
  return (
    <ScreenHeader title={event.name} subtitle={subtitle} onBack={navigation.goBack}>
      <IconButton
        icon="undo"
        label="Undo last change"
        isDisabled={!canUndo}
        onPress={() => dispatch(undoLastChange({ eventId }))}
      />
      <IconButton
        icon="camera-outline"
        label="Screenshot"
        onPress={() => navigation.navigate('Screenshot', { eventId })}
      />
    </ScreenHeader>
  );
}
