import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ExportPdfButton } from '../../export/pdf/ExportPdfButton';

export function ExportBar({ eventId }) {
  const navigation = useNavigation();
  return (
    <ActionBar>
      <Button
        label="Screenshot"
        icon="camera-outline"
        variant="secondary"
        flex={1}
        onPress={() => navigation.navigate('Screenshot', { eventId })}
      />
      <ExportPdfButton eventId={eventId} flex={1} />
    </ActionBar>
  );
}
