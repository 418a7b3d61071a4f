import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { createStylesHook } from '../../../theme/ThemeContext';

function getPlayButtonProps({ isPlaying, stepIndex, lastIndex }) {
  if (isPlaying) {
    return { label: 'Pause', icon: 'pause' };
  }
  return stepIndex === lastIndex && lastIndex > 0
    ? { label: 'Play again', icon: 'replay' }
    : { label: 'Play', icon: 'play' };
}

export function PlaybackBar({ playback, stepUnit }) {
  const styles = useStyles();
  const { stepIndex, lastIndex, selectStep, togglePlayback } = playback;
  const hasOneStep = lastIndex === 0;
  return (
    <ActionBar hint={hasOneStep ? 'Only one lap was recorded, so there is nothing to play.' : ''}>
      <IconButton
        icon="skip-previous"
        label={`Previous ${stepUnit}`}
        isDisabled={stepIndex === 0}
        onPress={() => selectStep(stepIndex - 1)}
        style={styles.stepButton}
      />
      <Button
        {...getPlayButtonProps(playback)}
        flex={1}
        isDisabled={hasOneStep}
        onPress={togglePlayback}
      />
      <IconButton
        icon="skip-next"
        label={`Next ${stepUnit}`}
        isDisabled={stepIndex === lastIndex}
        onPress={() => selectStep(stepIndex + 1)}
        style={styles.stepButton}
      />
    </ActionBar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepButton: { width: 58, height: 52, borderWidth: 0, backgroundColor: colors.surfaceRaised },
}));
