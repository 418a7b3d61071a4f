import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useStopClock } from '../stopwatch/useStopClock';
import { listReviewChecks } from './reviewChecks';
import { useUnrecordedDecision } from './useUnrecordedDecision';

const INITIAL_ROW_LIMIT = 3;
const ROW_LIMIT_STEP = 10;

export function ReviewCheckList({ event, review, onClose, onOpenCell, onOpenPositions }) {
  const [limit, setLimit] = useState(INITIAL_ROW_LIMIT);
  const stopClock = useStopClock(event.id);
  const decideUnrecorded = useUnrecordedDecision({ eventId: event.id, review, onOpenPositions });
  const fixes = {
    stopClock,
    decideUnrecorded,
    openCell: onOpenCell,
    openPositions: onOpenPositions,
    closeReview: onClose,
    showMore: () => setLimit(limit + ROW_LIMIT_STEP),
  };
  const checks = listReviewChecks({ review, event, limit, fixes });

  if (checks.length === 0) {
    return (
      <Banner tone="success" icon="check-circle-outline" message="No ties and nothing missing" />
    );
  }
  return (
    <ListGroup label="Check before you finish" isInset>
      {checks.map(({ key, actionLabel, ...rowProps }) => (
        <ListRow
          key={key}
          {...rowProps}
          trailing={
            <AppText weight="bold" color="accentText">
              {actionLabel}
            </AppText>
          }
        />
      ))}
    </ListGroup>
  );
}
