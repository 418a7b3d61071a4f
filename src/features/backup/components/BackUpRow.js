import moment from 'moment';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow';
import { MS_PER_MINUTE } from '../../../domain/lapTime';
import { selectSettings } from '../../settings/settingsSlice';
import { useNow } from '../../shell/useNow';

function formatLastBackup(lastBackupAt, now) {
  if (lastBackupAt === null) {
    return 'No backup yet';
  }
  // `now` is refreshed once a minute, so it can precede a backup that was just made.
  const isRecent = now - Date.parse(lastBackupAt) < MS_PER_MINUTE;
  return `Last backup ${isRecent ? 'just now' : moment(lastBackupAt).from(now)}`;
}

export function BackUpRow({ title, onPress }) {
  const lastBackupAt = useSelector(state => selectSettings(state).lastBackupAt);
  const now = useNow();
  return (
    <ListRow
      icon="tray-arrow-up"
      title={title}
      subtitle={formatLastBackup(lastBackupAt, now)}
      hasChevron
      onPress={onPress}
    />
  );
}
