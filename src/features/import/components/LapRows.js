import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { formatDuration } from '../../../domain/lapTime';
import { formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { PreviewRow } from './PreviewRow';

const MAX_LISTED_TIMES = 5;

function formatMarkedTime({ ms, isInvalid }) {
  return isInvalid ? `${formatDuration(ms)} invalid` : formatDuration(ms);
}

function describeCell({ lapTime, lineNumber }) {
  return `Round ${lapTime.round}, lap ${lapTime.lap} · line ${lineNumber}`;
}

function describeLaps(lapTimes) {
  const laps = lapTimes.map(({ lap }) => lap);
  const lapsText =
    laps.length === 1
      ? `lap ${laps[0]}`
      : `laps ${Math.min(...laps)}–${Math.max(...laps)} · ${formatCount(laps.length, 'time')}`;
  return `Round ${lapTimes[0].round}, ${lapsText}`;
}

function EntrantTimesRow({ entrant, leading, caption, children }) {
  const { name, gamerTag, color, tag, teamId } = entrant;
  return (
    <PreviewRow
      leading={leading ?? <Avatar name={name} color={color} tag={tag} isTeam={teamId !== null} />}
      title={name}
      titleNote={gamerTag}
    >
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      <Row gap={spacing.xs} isWrapping>
        {children}
      </Row>
    </PreviewRow>
  );
}

/** `item` is the plan's items of one entrant in one round. */
export function LapGroupRow({ item: items }) {
  const [{ entrant }] = items;
  const hiddenCount = items.length - MAX_LISTED_TIMES;
  return (
    <EntrantTimesRow entrant={entrant} caption={describeLaps(items.map(item => item.lapTime))}>
      {items.slice(0, MAX_LISTED_TIMES).map(({ lapTime }, index) => (
        <Chip key={index} label={formatMarkedTime(lapTime)} />
      ))}
      {hiddenCount > 0 && <Chip label={`+${hiddenCount} more`} />}
    </EntrantTimesRow>
  );
}

export function ReplacedLapRow({ item }) {
  return (
    <EntrantTimesRow entrant={item.entrant} caption={describeCell(item)}>
      <Chip tone="info" label={formatMarkedTime(item.lapTime)} />
      <Chip label={`was ${formatMarkedTime(item.previousLapTime)}`} />
    </EntrantTimesRow>
  );
}

export function OutlierRow({ item }) {
  return (
    <EntrantTimesRow
      entrant={item.entrant}
      leading={<IconTile icon="alert-outline" tone="warning" />}
      caption={describeCell(item)}
    >
      <Chip
        tone="warning"
        label={`${formatMarkedTime(item.lapTime)} · unusually ${item.outlierKind}`}
      />
    </EntrantTimesRow>
  );
}
