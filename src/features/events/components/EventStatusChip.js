import { Chip } from '../../../components/Chip';
import { LiveChip } from '../../../components/LiveChip';

const STATUS_CHIPS = {
  draft: { label: 'Draft', tone: 'neutral' },
  ready: { label: 'Ready', tone: 'success' },
  finished: { label: 'Finished', tone: 'info' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

export function EventStatusChip({ status }) {
  return status === 'live' ? <LiveChip /> : <Chip {...STATUS_CHIPS[status]} isUppercase />;
}
