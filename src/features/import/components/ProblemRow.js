import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { PreviewRow } from './PreviewRow';

export function ProblemRow({ item: { lineNumber, lap, message } }) {
  return (
    <PreviewRow
      leading={<IconTile icon="close-circle-outline" tone="error" />}
      title={`Line ${lineNumber}`}
      titleNote={lap && `lap ${lap}`}
    >
      <AppText color="textMuted">{message}</AppText>
    </PreviewRow>
  );
}
