import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Fill } from '../../../components/Fill';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { Row } from '../../../components/Row';
import { formatInteger } from '../../../domain/text';

const COUNT_ROWS = [
  { key: 'events', label: 'Events', icon: 'flag-checkered' },
  { key: 'participants', label: 'Participants', icon: 'account' },
  { key: 'teams', label: 'Teams', icon: 'account-group' },
  { key: 'customItems', label: 'Custom items', icon: 'shape-outline' },
];

const ARROW_SIZE = 16;

/** Compares the record counts on the phone with `nextCounts`, or with zeros without it. */
export function DataCounts({ counts, nextCounts }) {
  return (
    <ListGroup isInset>
      <Row aria-hidden style={styles.row}>
        <Fill>
          <AppText variant="label" color="textMuted">
            On this phone
          </AppText>
        </Fill>
        <AppText variant="label" color="textMuted" isCentered style={[styles.count, styles.now]}>
          Now
        </AppText>
        <AppText variant="label" color="textMuted" isCentered style={styles.count}>
          After
        </AppText>
      </Row>
      {COUNT_ROWS.map(({ key, label, icon }) => {
        const countText = formatInteger(counts[key]);
        const nextCount = nextCounts?.[key] ?? 0;
        return (
          <Row
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${countText} now, ${formatInteger(nextCount)} after`}
            style={styles.row}
          >
            <Row style={styles.label}>
              <Icon name={icon} size={18} color="textMuted" />
              <AppText weight="medium">{label}</AppText>
            </Row>
            <AppText weight="medium" color="textMuted" isTabular isCentered style={styles.count}>
              {countText}
            </AppText>
            <Icon name="arrow-right" size={ARROW_SIZE} color="textFaint" />
            <AppText
              weight="bold"
              color={nextCount < counts[key] ? 'error' : 'text'}
              isTabular
              isCentered
              style={styles.count}
            >
              {formatInteger(nextCount)}
            </AppText>
          </Row>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, minHeight: 38, paddingLeft: 14, paddingRight: 6 },
  label: { flex: 1 },
  count: { minWidth: 60 },
  now: { marginRight: ARROW_SIZE },
});
