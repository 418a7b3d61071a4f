import { useSelector } from 'react-redux';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { selectEvent } from '../../events/eventsSlice';
import { ImportSteps } from '../components/ImportSteps';
import { IMPORT_KINDS } from '../importKinds';

export function ImportScreen({ navigation, route }) {
  const { eventId, kind } = route.params;
  const event = useSelector(state => selectEvent(state, eventId));

  function handleImported() {
    // The screen can be closed while a long import is still being written.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={IMPORT_KINDS[kind].title}
        subtitle={event?.name}
        onBack={navigation.goBack}
      />
      {event && <ImportSteps event={event} kind={kind} onImported={handleImported} />}
    </Screen>
  );
}
