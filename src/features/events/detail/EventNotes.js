import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { Sheet, SheetScrollView } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { listCustomValues } from '../../../domain/customFields';
import { createStylesHook } from '../../../theme/ThemeContext';
import { GUTTER, spacing, TOUCH_TARGET } from '../../../theme/tokens';
import { selectCustomFields } from '../../catalog/catalogSlice';

function EventNotesSheet({ notes, customValues, onClose }) {
  const styles = useStyles();
  return (
    <Sheet title="About this event" onClose={onClose}>
      <SheetScrollView>
        {customValues.length > 0 && (
          <ListGroup label="Details" isInset>
            {customValues.map(({ label, text }, index) => (
              <Row key={index} isWrapping style={styles.valueRow}>
                <AppText color="textMuted" style={styles.valueText}>
                  {label}
                </AppText>
                <AppText selectable weight="semiBold" style={styles.valueText}>
                  {text}
                </AppText>
              </Row>
            ))}
          </ListGroup>
        )}
        {notes !== '' && (
          <ListGroup label="Notes" isInset>
            <AppText selectable style={styles.notes}>
              {notes}
            </AppText>
          </ListGroup>
        )}
        <Button label="Done" variant="secondary" onPress={onClose} />
      </SheetScrollView>
    </Sheet>
  );
}

/** A one-line preview of the event's custom values and notes, which opens them in full. */
export function EventNotes({ event }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const customValues = listCustomValues(event, useSelector(selectCustomFields));
  const previewText = [...customValues.map(({ label, text }) => `${label}: ${text}`), event.notes]
    .filter(Boolean)
    .join(' · ')
    .replace(/\s+/g, ' ');

  if (previewText === '') {
    return null;
  }
  return (
    <>
      <Touchable
        accessibilityHint="Shows the details and notes in full"
        onPress={() => setIsOpen(true)}
        style={styles.preview}
      >
        <Icon name="text-box-outline" size={18} color="accentText" />
        <AppText numberOfLines={1} style={styles.previewText}>
          {previewText}
        </AppText>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      {isOpen && (
        <EventNotesSheet
          notes={event.notes}
          customValues={customValues}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  previewText: { flex: 1 },
  valueRow: { justifyContent: 'space-between', padding: 14 },
  valueText: { flexShrink: 1 },
  notes: { padding: 14 },
}));
