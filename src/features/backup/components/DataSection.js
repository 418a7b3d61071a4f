import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useDataActions } from '../useDataActions';
import { BackUpRow } from './BackUpRow';
import { ProgressDialog } from './ProgressDialog';
import { ReplaceDataSheet } from './ReplaceDataSheet';

export function DataSection() {
  const { progressLabel, replacement, ...actions } = useDataActions();
  return (
    <>
      <ListGroup label="Your data">
        <BackUpRow title="Back up" onPress={actions.backUpData} />
        <ListRow
          icon="backup-restore"
          title="Restore from a backup"
          hasChevron
          onPress={actions.requestRestore}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="Erase all data"
          onPress={actions.requestErase}
        />
      </ListGroup>
      {replacement && (
        <ReplaceDataSheet
          backup={replacement.backup}
          onBackUp={actions.backUpData}
          onConfirm={actions.confirmReplacement}
          onClose={actions.cancelReplacement}
        />
      )}
      {progressLabel !== null && <ProgressDialog label={progressLabel} />}
    </>
  );
}
