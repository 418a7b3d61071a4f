import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Logo } from '../../../components/Logo';
import { Row } from '../../../components/Row';
import { usesLaps } from '../../../domain/event';
import { createStylesHook } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { FontScalingContext, ResultText } from '../../results/components/ResultText';
import { Podium } from '../../results/podium/Podium';
import { createTable } from '../../results/table/createTable';
import { ResultRow } from '../../results/table/ResultRow';
import { TableHeader } from '../../results/table/TableHeader';
import { TableNotes } from '../../results/table/TableNotes';
import { PosterCover } from './PosterCover';

export const POSTER_WIDTH = 400;
const BODY_PADDING = spacing.md;
const TABLE_WIDTH = POSTER_WIDTH - 2 * BODY_PADDING;

/** One page of the results image. Its fixed width and text size give every phone the same image. */
export const Poster = memo(function Poster({ ref, event, pages, pageIndex }) {
  const styles = useStyles();
  const table = useMemo(
    () => createTable(pages.flat(), event.rankingMethod, { width: TABLE_WIDTH }),
    [pages, event.rankingMethod],
  );
  const rows = pages[pageIndex];
  const pageSuffix = pages.length > 1 ? ` · ${pageIndex + 1} of ${pages.length}` : '';
  return (
    <FontScalingContext value={false}>
      <View ref={ref} collapsable={false} testID="fixed-size-poster" style={styles.poster}>
        <PosterCover event={event} entrantCount={pages.flat().length} />
        <View style={styles.body}>
          <Podium rows={rows} isTeam={event.entrantType === 'team'} />
          <TableHeader table={table} />
          {rows.map((row, index) => (
            // Index keys reuse the mounted rows from one page to the next.
            <ResultRow key={index} row={row} table={table} isLast={index === rows.length - 1} />
          ))}
          <TableNotes table={table} />
        </View>
        <Row style={styles.footer}>
          <Logo size={20} />
          <ResultText variant="caption" weight="medium" color="textMuted">
            {usesLaps(event) ? 'Timed' : 'Scored'} with Lapcrown{pageSuffix}
          </ResultText>
        </Row>
      </View>
    </FontScalingContext>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  poster: { width: POSTER_WIDTH, backgroundColor: colors.background },
  body: { paddingHorizontal: BODY_PADDING, paddingTop: BODY_PADDING },
  footer: { justifyContent: 'center', padding: spacing.lg },
}));
