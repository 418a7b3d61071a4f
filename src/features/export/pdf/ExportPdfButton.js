import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { waitForPaint } from '../../../utils/waitForPaint';
import { exportPdf } from './exportPdf';

export function ExportPdfButton({ eventId, flex }) {
  const dispatch = useDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function handlePress() {
    setIsExporting(true);
    await waitForPaint();
    await dispatch(exportPdf(eventId));
    setIsExporting(false);
  }

  return (
    <Button
      label={isExporting ? 'Building…' : 'Export PDF'}
      icon="file-pdf-box"
      isLoading={isExporting}
      flex={flex}
      onPress={handlePress}
    />
  );
}
