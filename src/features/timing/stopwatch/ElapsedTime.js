import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatDuration, MS_PER_HOUR } from '../../../domain/lapTime';
import { useServices } from '../../../services/ServicesContext';

const MS_PER_TENTH = 100;
// Polling twice per displayed unit keeps timer drift from skipping a tenth.
const POLL_INTERVAL_MS = MS_PER_TENTH / 2;

function useElapsedMs(startedAt) {
  const { clock } = useServices();
  const [tenthCount, setTenthCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (startedAt === null) {
        setTenthCount(0);
        return undefined;
      }
      const refreshCount = () =>
        setTenthCount(Math.floor(Math.max(clock.getNow() - startedAt, 0) / MS_PER_TENTH));
      refreshCount();
      const intervalId = setInterval(refreshCount, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [clock, startedAt]),
  );

  return tenthCount * MS_PER_TENTH;
}

/** The time since `startedAt` in tenths of a second: the only component that renders per tick. */
export function ElapsedTime({ startedAt, variant }) {
  const elapsedMs = useElapsedMs(startedAt);
  const [wholeSeconds, milliseconds] = formatDuration(elapsedMs).split('.');
  const isRunning = startedAt !== null;
  const style = variant === 'display' && elapsedMs >= MS_PER_HOUR && styles.withHours;
  const textProps = { variant, style, isTabular: true, allowFontScaling: false };
  return (
    <AppText
      {...textProps}
      role="timer"
      testID="fixed-size-clock"
      color={isRunning ? 'text' : 'textMuted'}
      numberOfLines={1}
    >
      {wholeSeconds}
      <AppText {...textProps} color={isRunning ? 'accentText' : 'textMuted'}>
        .{milliseconds[0]}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  withHours: { fontSize: 44 },
});
