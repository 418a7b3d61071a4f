import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';

/** Lays fields out in equal columns, top-aligned so that one's error does not move the other. */
export function FieldRow({ children }) {
  return (
    <Row gap={10} style={styles.row}>
      {Children.toArray(children).map(child => (
        <Fill key={child.key}>{child}</Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
