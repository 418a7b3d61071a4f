import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet, SheetScrollView } from '../../../components/overlay/Sheet';
import { formatPenalty } from '../../../domain/lapTime';
import { FINISH_STATUSES } from '../../../domain/standingLabels';
import { useRemoveEntrant } from '../../roster/useRemoveEntrant';
import { EntrantHeading } from '../components/EntrantHeading';
import { setFinishStatus } from '../entrantThunks';
import { useStanding } from '../useStanding';
import { EntrantLapList } from './EntrantLapList';
import { EntrantStatistics } from './EntrantStatistics';
import { PenaltyForm } from './PenaltyForm';

const STATUS_OPTIONS = Object.entries(FINISH_STATUSES).map(([value, { code }]) => ({
  value,
  label: code ?? 'Active',
}));

const STATUS_HINTS = {
  classified: 'Or mark them did not finish, did not start or disqualified.',
  dnf: 'Did not finish: ranked by what they completed.',
  dns: 'Did not start: ranked last, with no medal or points.',
  dsq: 'Disqualified: ranked last, with no medal or points.',
};

function describePenalty({ penaltyMs, penaltyReason }) {
  return penaltyMs === 0
    ? 'None'
    : [formatPenalty(penaltyMs), penaltyReason].filter(Boolean).join(' · ');
}

function EntrantDetails({ event, entrantId, onCellPress, onRemovePress, onClose }) {
  const dispatch = useDispatch();
  const standing = useStanding(event.id, entrantId);
  const [isEditingPenalty, setIsEditingPenalty] = useState(false);

  function handleStatusChange(finishStatus) {
    if (finishStatus !== standing.finishStatus) {
      dispatch(setFinishStatus({ eventId: event.id, entrantId, finishStatus }));
    }
  }

  return (
    <>
      <EntrantHeading
        entrant={standing}
        isTeam={event.entrantType === 'team'}
        subtitle={`Position ${standing.position}`}
      />
      {isEditingPenalty ? (
        <PenaltyForm
          eventId={event.id}
          entrant={standing}
          onCancel={() => setIsEditingPenalty(false)}
          onSaved={onClose}
        />
      ) : (
        <SheetScrollView>
          <EntrantStatistics standing={standing} rankingMethod={event.rankingMethod} />
          {standing.lapCount > 0 && (
            <EntrantLapList event={event} standing={standing} onCellPress={onCellPress} />
          )}
          <SegmentedField
            label="Status"
            options={STATUS_OPTIONS}
            value={standing.finishStatus}
            onChange={handleStatusChange}
            hint={STATUS_HINTS[standing.finishStatus]}
          />
          <ListGroup isInset>
            {event.rankingMethod === 'totalTime' && (
              <ListRow
                icon="timer-alert-outline"
                tone="warning"
                title="Time penalty"
                subtitle={describePenalty(standing)}
                hasChevron
                onPress={() => setIsEditingPenalty(true)}
              />
            )}
            <ListRow
              icon="account-remove-outline"
              tone="error"
              title="Remove from event"
              onPress={onRemovePress}
            />
          </ListGroup>
        </SheetScrollView>
      )}
    </>
  );
}

export function EntrantSheet({ event, entrantId, onCellPress, onClose }) {
  const removeEntrant = useRemoveEntrant(event.id);

  function handleRemovePress() {
    onClose();
    removeEntrant(entrantId);
  }

  return (
    <Sheet accessibilityLabel="Entrant" onClose={onClose}>
      <EntrantDetails
        event={event}
        entrantId={entrantId}
        onCellPress={onCellPress}
        onRemovePress={handleRemovePress}
        onClose={onClose}
      />
      <DoubleTapGuard />
    </Sheet>
  );
}
