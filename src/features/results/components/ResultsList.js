import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { VirtualList } from '../../../components/VirtualList';
import { GUTTER, MAX_FONT_SCALE } from '../../../theme/tokens';
import { Podium } from '../podium/Podium';
import { createTable } from '../table/createTable';
import { ResultRow } from '../table/ResultRow';
import { TableHeader } from '../table/TableHeader';
import { TableNotes } from '../table/TableNotes';
import { ProvisionalBanner } from './ProvisionalBanner';

/** The podium above the virtualized results table. `header` scrolls with them. */
export function ResultsList({ event, rows, header, isCelebrating }) {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const table = useMemo(
    () => createTable(rows, event.rankingMethod, { width: width - 2 * GUTTER, fontScale }),
    [rows, event.rankingMethod, width, fontScale],
  );
  return (
    <VirtualList
      testID="results-list"
      tabIndex={0}
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({ item, index }) => (
        <ResultRow row={item} table={table} isLast={index === rows.length - 1} />
      )}
      ListHeaderComponent={
        <>
          {header}
          <ProvisionalBanner status={event.status} />
          <Podium rows={rows} isTeam={event.entrantType === 'team'} isRising={isCelebrating} />
          <TableHeader table={table} />
        </>
      }
      ListFooterComponent={<TableNotes table={table} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
