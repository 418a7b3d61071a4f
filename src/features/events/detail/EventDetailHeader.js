import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { EventCover } from '../../../components/EventCover';
import { Fill } from '../../../components/Fill';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { formatEventFormat } from '../../../domain/eventLabels';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectCategory } from '../../catalog/catalogSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { EventStatusChip } from '../components/EventStatusChip';
import { IconText, IconTextList } from '../components/IconText';
import { PrivateMark } from '../components/PrivateMark';
import { selectCategoryModeLabel } from '../eventSelectors';
import { EventMenu } from './EventMenu';

// The longest name that fits one line of a narrow phone at the headline size.
const MAX_HEADLINE_LENGTH = 20;

export function EventDetailHeader({ event }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { formatDateTime } = useDateFormats();
  const category = useSelector(state => selectCategory(state, event.categoryId));
  const categoryModeLabel = useSelector(state => selectCategoryModeLabel(state, event));

  return (
    <EventCover
      category={category}
      iconSize={168}
      style={[styles.cover, { paddingTop: insets.top + spacing.sm }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row gap={10} style={styles.toolbar}>
        <IconButton variant="cover" icon="chevron-left" label="Back" onPress={navigation.goBack} />
        <Fill />
        <IconButton
          variant="cover"
          icon="pencil-outline"
          label="Edit event"
          onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        />
        <EventMenu event={event} />
      </Row>
      <Row gap={10}>
        <EventStatusChip status={event.status} />
        <AppText variant="label" color="onCover" numberOfLines={1} style={styles.category}>
          {categoryModeLabel}
        </AppText>
      </Row>
      <Row>
        <AppText
          role="heading"
          variant={event.name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          color="onCover"
          numberOfLines={3}
          style={styles.name}
        >
          {event.name}
        </AppText>
        {event.visibility === 'private' && <PrivateMark size={20} />}
      </Row>
      <IconTextList>
        <IconText
          icon="calendar-blank-outline"
          text={formatDateTime(event.startsAt)}
          color="onCover"
        />
        <IconText icon="repeat" text={formatEventFormat(event)} color="onCover" />
      </IconTextList>
    </EventCover>
  );
}

const styles = StyleSheet.create({
  cover: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  toolbar: { marginBottom: spacing.sm },
  category: { flex: 1 },
  name: { flexShrink: 1 },
});
