import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { Sheet, SheetScrollView } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { summarizeCollections } from '../../../domain/backup/summarizeCollections';
import { formatNameList } from '../../../domain/text';
import { useDateFormats } from '../../shell/useDateFormats';
import { selectDataSummary } from '../backupSelectors';
import { BackUpRow } from './BackUpRow';
import { DataCounts } from './DataCounts';

const ERASE_TEXTS = {
  title: 'Erase all data?',
  subtitle: 'This deletes everything in Lapcrown and resets your settings. It can’t be undone.',
  outcome: 'erased',
  confirmLabel: 'Erase',
};

function getRestoreTexts(dateText) {
  return {
    title: 'Restore this backup?',
    subtitle: `Made ${dateText}. It replaces everything in Lapcrown, settings too, and can’t be undone.`,
    outcome: 'replaced',
    confirmLabel: 'Restore',
  };
}

function formatLiveWarning(names, outcome) {
  return `${formatNameList(names)} ${names.length === 1 ? 'is' : 'are'} live and will be ${outcome}.`;
}

/** Confirms a restore of `backup`, or an erase when `backup` is null. */
export function ReplaceDataSheet({ backup, onBackUp, onConfirm, onClose }) {
  const { formatDateTime } = useDateFormats();
  const { counts, liveEventNames } = useSelector(selectDataSummary);
  const backupSummary = backup && summarizeCollections(backup.collections);
  const texts = backup ? getRestoreTexts(formatDateTime(backup.createdAt)) : ERASE_TEXTS;
  const hasData = Object.values(counts).some(count => count > 0);

  return (
    <Sheet title={texts.title} subtitle={texts.subtitle} onClose={onClose}>
      <SheetScrollView>
        {liveEventNames.length > 0 && (
          <Banner message={formatLiveWarning(liveEventNames, texts.outcome)} />
        )}
        {hasData && (
          <ListGroup isInset>
            <BackUpRow title="Back up first" onPress={onBackUp} />
          </ListGroup>
        )}
        <DataCounts counts={counts} nextCounts={backupSummary?.counts} />
        {backupSummary?.liveEventNames.length > 0 && (
          <Banner
            tone="info"
            icon="timer-outline"
            message={`${formatNameList(backupSummary.liveEventNames)} will come back live, with the stopwatch stopped.`}
          />
        )}
      </SheetScrollView>
      <Row gap={10}>
        <Button label="Cancel" variant="secondary" flex={1} onPress={onClose} />
        <Button
          label={texts.confirmLabel}
          variant={backup && !hasData ? 'primary' : 'destructive'}
          flex={1}
          onPress={onConfirm}
        />
      </Row>
    </Sheet>
  );
}
