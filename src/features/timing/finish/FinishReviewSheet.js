import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Sheet, SheetScrollView } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { usesLaps } from '../../../domain/event';
import { createFinishReview } from '../../../domain/finishReview';
import { waitForPaint } from '../../../utils/waitForPaint';
import { selectEvent } from '../../events/eventsSlice';
import { finishEvent } from '../../events/eventStatusThunks';
import { PointsSchemeSheet } from '../../settings/components/PointsSchemeSheet';
import { selectEntrants } from '../entrantsSlice';
import { selectStandings } from '../standingsSelectors';
import { useConfirmClockStop } from '../stopwatch/useConfirmClockStop';
import { saveEventPointsScheme } from './finishThunks';
import { ReviewCheckList } from './ReviewCheckList';
import { ReviewPodium } from './ReviewPodium';

function formatBlockingReason({ ties }) {
  if (ties.length === 0) {
    return 'To finish, decide on the entrants with nothing recorded.';
  }
  return `To finish, settle ${ties.length === 1 ? 'the tie' : `the ${ties.length} ties`}.`;
}

/** The last step before Finish: the podium, and each thing that could make it wrong. */
export function FinishReviewSheet({ eventId, onClose, onOpenCell, onOpenPositions, onFinished }) {
  const dispatch = useDispatch();
  const event = useSelector(state => selectEvent(state, eventId));
  const entrants = useSelector(state => selectEntrants(state, eventId));
  const standings = useSelector(state => selectStandings(state, eventId));
  const review = useMemo(
    () => createFinishReview({ event, entrants }, standings),
    [event, entrants, standings],
  );
  const confirmClockStop = useConfirmClockStop(eventId);
  const [isFinishing, setIsFinishing] = useState(false);
  const [isEditingPoints, setIsEditingPoints] = useState(false);

  async function handleFinishPress() {
    if (!(await confirmClockStop())) {
      return;
    }
    setIsFinishing(true);
    await waitForPaint();
    const { isSuccess } = await dispatch(finishEvent({ eventId }));
    setIsFinishing(false);
    if (isSuccess) {
      onClose();
      onFinished();
    }
  }

  if (isEditingPoints) {
    return (
      <PointsSchemeSheet
        title="Points for this event"
        subtitle="Your default in Settings stays as it is."
        pointsScheme={event.pointsScheme}
        onSave={pointsScheme => dispatch(saveEventPointsScheme({ eventId, pointsScheme }))}
        onClose={() => setIsEditingPoints(false)}
      />
    );
  }
  return (
    <Sheet
      title={`Finish ${event.name}?`}
      subtitle="This locks the positions and awards the medals."
      onClose={onClose}
    >
      <SheetScrollView>
        <ReviewPodium
          podium={review.podium}
          pointsScheme={event.pointsScheme}
          onEditPointsPress={() => setIsEditingPoints(true)}
        />
        <ReviewCheckList
          event={event}
          review={review}
          onClose={onClose}
          onOpenCell={onOpenCell}
          onOpenPositions={onOpenPositions}
        />
      </SheetScrollView>
      {review.isBlocked && (
        <AppText variant="caption" color="textMuted" isCentered>
          {formatBlockingReason(review)}
        </AppText>
      )}
      <Row gap={10}>
        <Button
          label={usesLaps(event) ? 'Keep timing' : 'Keep scoring'}
          variant="secondary"
          flex={1}
          onPress={onClose}
        />
        <Button
          label="Finish"
          isDisabled={review.isBlocked}
          isLoading={isFinishing}
          flex={1}
          onPress={handleFinishPress}
        />
        <DoubleTapGuard />
      </Row>
    </Sheet>
  );
}
