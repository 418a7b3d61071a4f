import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const POSITION_WIDTH = 28;
export const ROW_PADDING = spacing.md;

/** The geometry that aligns the header with the rows. */
export const tableStyles = StyleSheet.create({
  segment: { justifyContent: 'center', paddingHorizontal: ROW_PADDING, paddingVertical: 7 },
  valueColumn: { alignItems: 'flex-end' },
});
