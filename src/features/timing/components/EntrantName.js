import { AppText } from '../../../components/AppText';

/** An entrant's name on one line, followed by the gamer tag that tells namesakes apart. */
export function EntrantName({ entrant, ...textProps }) {
  return (
    <AppText variant="subtitle" numberOfLines={1} {...textProps}>
      {entrant.name}
      {entrant.gamerTag ? (
        <AppText variant="caption" color="textMuted">{`  ${entrant.gamerTag}`}</AppText>
      ) : null}
    </AppText>
  );
}
