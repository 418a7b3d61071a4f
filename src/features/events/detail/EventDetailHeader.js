import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { EventCover } from '../../../components/EventCover';
import { Fill } from '../../../components/Fill';
import { IconButton } from '../../../components/IconButton';
import { IconText, IconTextList } from '../../../components/IconText';
import { Row } from '../../../components/Row';
import { formatEventFormat } from '../../../domain/eventLabels';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectCategory } from '../../catalog/catalogSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { EventStatusChip } from '../components/EventStatusChip';
import { PrivateMark } from '../components/PrivateMark';
import { selectCategoryModeLabel } from '../eventSelectors';
import { EventMenu } from './EventMenu';

// A shorter window gets the compact header, which leaves more height for the tabs' lists.
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const MAX_SINGLE_LINE_NAME_LENGTH = 20;

function getNameVariant(name, isCompact) {
  if (name.length > MAX_SINGLE_LINE_NAME_LENGTH) {
    return isCompact ? 'subtitle' : 'title';
  }
  return isCompact ? 'title' : 'headline';
}

function CoverStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

export function EventDetailHeader({ event }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { formatDateTime } = useDateFormats();
  const category = useSelector(state => selectCategory(state, event.categoryId));
  const categoryModeLabel = useSelector(state => selectCategoryModeLabel(state, event));

  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const statusLabels = (
    <View style={isCompact ? styles.compactStatus : styles.status}>
      <View>
        <EventStatusChip status={event.status} />
      </View>
      <AppText variant="label" color="onCover" numberOfLines={1} style={styles.category}>
        {categoryModeLabel}
      </AppText>
    </View>
  );

  return (
    <EventCover
      category={category}
      iconSize={isCompact ? 120 : 150}
      style={[styles.cover, { paddingTop: insets.top + spacing.sm }]}
    >
      <CoverStatusBar />
      <Row gap={10}>
        <IconButton variant="cover" icon="chevron-left" label="Back" onPress={navigation.goBack} />
        <Fill>{isCompact && statusLabels}</Fill>
        <IconButton
          variant="cover"
          icon="pencil-outline"
          label="Edit event"
          onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        />
        <EventMenu event={event} />
      </Row>
      {!isCompact && statusLabels}
      <Row>
        <AppText
          role="heading"
          variant={getNameVariant(event.name, isCompact)}
          weight="bold"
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
  status: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: spacing.sm },
  compactStatus: { alignItems: 'flex-start', gap: spacing.xs },
  category: { flexShrink: 1, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
