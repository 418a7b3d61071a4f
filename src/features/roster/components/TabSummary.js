import { AppText } from '../../../components/AppText';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';

/** The counts at the top of the Roster and Teams tabs, beside the tab's actions. */
export function TabSummary({ title, caption, children }) {
  return (
    <Row>
      <Fill>
        <AppText role="heading" variant="subtitle" weight="bold">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}
