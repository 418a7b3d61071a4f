import { AppText } from '../../../components/AppText';

/** An entrant's name on one line, followed by the gamer tag that tells namesakes apart. */
export function EntrantName({ entrant, color, style }) {
  return (
    <AppText variant="subtitle" color={color} numberOfLines={1} style={style}>
      {entrant.name}
      {entrant.gamerTag ? (
        <AppText variant="caption" color="textMuted">{`  ${entrant.gamerTag}`}</AppText>
      ) : null}
    </AppText>
  );
}
