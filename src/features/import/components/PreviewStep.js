import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { RoundChips } from '../../timing/grid/RoundChips';
import { formatSkippedCount, IMPORT_KINDS } from '../importKinds';
import { describeLapPlan, describeRosterPlan } from './describePlan';
import { PreviewList } from './PreviewList';
import { SummaryCard } from './SummaryCard';

const PLAN_DESCRIBERS = { roster: describeRosterPlan, lapTimes: describeLapPlan };

function getHint({ plan, refusal }) {
  if (refusal) {
    return refusal;
  }
  if (plan.changeCount === 0) {
    return plan.errors.length > 0
      ? 'Nothing to import until the problems are fixed'
      : 'Everything in this sheet is already in the event';
  }
  return plan.errors.length > 0 ? `${formatSkippedCount(plan.errors)} will be skipped` : null;
}

export function PreviewStep({
  event,
  preview,
  progressLabel,
  onRoundChange,
  onChangeSource,
  onImportPress,
}) {
  const { request, plan, refusal } = preview;
  const { kind, sheet, round } = request;
  const { figures, sections, limitMessage } = useMemo(
    () => PLAN_DESCRIBERS[kind](plan, event),
    [kind, plan, event],
  );
  const canChooseRound = kind === 'lapTimes' && !sheet.hasRoundColumn && event.rounds > 1;
  const canImport = refusal === null && plan.changeCount > 0;
  const importLabel = canImport
    ? `Import ${IMPORT_KINDS[kind].formatItemCount(plan.changeCount)}`
    : 'Import';

  const header = (
    <View style={styles.header}>
      <SummaryCard request={request} figures={figures} onChangePress={onChangeSource} />
      {refusal !== null && (
        <Banner tone="error" icon="alert-circle-outline" message={limitMessage ?? refusal} />
      )}
      {sheet.usesGamerTagsAsNames && (
        <Banner
          tone="info"
          icon="information-outline"
          message="There is no Name column, so gamer tags become the names."
        />
      )}
      {canChooseRound && (
        <FieldFrame label="Import into" hint="The sheet has no Round column.">
          <Row>
            <RoundChips roundCount={event.rounds} value={round} onChange={onRoundChange} />
          </Row>
        </FieldFrame>
      )}
    </View>
  );

  return (
    <>
      <PreviewList header={header} sections={sections} event={event} />
      <ActionBar hint={getHint(preview)}>
        <Button
          flex={1}
          label={progressLabel ?? importLabel}
          icon="tray-arrow-down"
          isDisabled={!canImport}
          isLoading={progressLabel !== null}
          onPress={onImportPress}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
