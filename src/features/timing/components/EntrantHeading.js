import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';

/** The top row of a sheet about one entrant. `children` sit at its right. */
export function EntrantHeading({ entrant, isTeam, subtitle, children }) {
  return (
    <Row gap={10}>
      <Avatar
        name={entrant.name}
        color={entrant.color}
        tag={entrant.tag}
        isTeam={isTeam}
        size={44}
      />
      <Fill>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {entrant.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {[subtitle, entrant.gamerTag].filter(Boolean).join(' · ')}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}
