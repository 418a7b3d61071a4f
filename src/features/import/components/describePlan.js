import groupBy from 'lodash/groupBy';
import { formatCount } from '../../../domain/text';
import { LapGroupRow, OutlierRow, ReplacedLapRow } from './LapRows';
import { ProblemRow } from './ProblemRow';
import { ParticipantRow, TeamRow } from './RosterRows';

// Each function returns the preview of a plan: `figures` for SummaryCard, `sections` for PreviewList.

function groupByAction(items) {
  return { create: [], add: [], update: [], replace: [], keep: [], ...groupBy(items, 'action') };
}

function groupByEntrantAndRound(items) {
  return Object.values(groupBy(items, ({ entrant, lapTime }) => `${entrant.id}:${lapTime.round}`));
}

function createSkippedFigure({ errors }) {
  return { label: 'Skipped', count: errors.length, color: 'error' };
}

function createSkippedSection({ errors }) {
  return { title: 'Will be skipped', items: errors, ItemRow: ProblemRow };
}

function describeCapExcess({ playerCount }, { maxParticipants }) {
  return maxParticipants !== null && playerCount > maxParticipants
    ? `That makes ${formatCount(playerCount, 'player')} and the limit is ${maxParticipants}, so nobody is added. Raise the event’s limit, or shorten the sheet.`
    : null;
}

export function describeRosterPlan(plan, event) {
  const { create, add, update, keep } = groupByAction(plan.items);
  return {
    figures: [
      { label: 'New', count: create.length, color: 'accentText' },
      { label: 'Matched', count: plan.items.length - create.length, color: 'info' },
      createSkippedFigure(plan),
    ],
    sections: [
      createSkippedSection(plan),
      { title: 'Will be changed', items: update, ItemRow: ParticipantRow },
      { title: 'New people', items: create, ItemRow: ParticipantRow },
      { title: 'Matched to saved people', items: add, ItemRow: ParticipantRow },
      { title: 'Teams', items: plan.teamItems, ItemRow: TeamRow },
      { title: 'Already on the roster', items: keep, ItemRow: ParticipantRow },
    ],
    limitMessage: describeCapExcess(plan, event),
  };
}

export function describeLapPlan(plan) {
  const { add, replace, keep } = groupByAction(plan.items);
  return {
    figures: [
      { label: 'New', count: add.length, color: 'accentText' },
      { label: 'Overwritten', count: replace.length, color: 'info' },
      createSkippedFigure(plan),
    ],
    sections: [
      createSkippedSection(plan),
      { title: 'Unusual, but will be imported', items: plan.outliers, ItemRow: OutlierRow },
      { title: 'Will be overwritten', items: replace, ItemRow: ReplacedLapRow },
      {
        title: 'New times',
        count: add.length,
        items: groupByEntrantAndRound(add),
        ItemRow: LapGroupRow,
      },
      {
        title: 'Already recorded',
        count: keep.length,
        items: groupByEntrantAndRound(keep),
        ItemRow: LapGroupRow,
      },
    ],
  };
}
