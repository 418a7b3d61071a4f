import { startNextRound } from '../../src/features/events/eventStatusThunks';
import { setFinishStatus, setPenalty } from '../../src/features/timing/entrantThunks';
import { saveLapTime, setLapValidity } from '../../src/features/timing/lapThunks';
import { saveScore } from '../../src/features/timing/scoreThunks';

const STANDING_START_MS = 1400;
const MAX_JITTER_MS = 450;

/** Returns a lap time near `paceMs` that is the same on every run. */
function createLapMs(paceMs, lap) {
  const jitterMs = Math.round(Math.sin(paceMs + lap * lap) * MAX_JITTER_MS);
  return paceMs + jitterMs + (lap === 1 ? STANDING_START_MS : 0);
}

function listRoundThunks(event, round, { target, pacesMs = [], lapCount = Infinity, scores }) {
  if (scores) {
    return [saveScore({ ...target, round, score: scores[round - 1] })];
  }
  const paceMs = pacesMs[round - 1];
  const roundLapCount = paceMs ? Math.min(event.laps, lapCount - (round - 1) * event.laps) : 0;
  return Array.from({ length: roundLapCount }, (value, index) =>
    saveLapTime({ ...target, round, lap: index + 1, ms: createLapMs(paceMs, index + 1) }),
  );
}

function listIncidentThunks({ target, invalidLap, penalty, finishStatus }) {
  return [
    invalidLap && setLapValidity({ ...target, round: 1, lap: invalidLap, isInvalid: true }),
    penalty && setPenalty({ ...target, ...penalty }),
    finishStatus && setFinishStatus({ ...target, finishStatus }),
  ].filter(Boolean);
}

/**
 * Records the rounds of a started event. `sampleEntrants` is in the order of its entrants, each with:
 *
 * - `scores`, or `pacesMs` (the typical lap time), with one item per round.
 * - Optionally `lapCount` (laps in total), `invalidLap` (in round 1), `penalty` and `finishStatus`.
 */
export async function recordSampleRounds({ event, entrants }, sampleEntrants, runThunk) {
  const plans = sampleEntrants.map((sampleEntrant, index) => ({
    ...sampleEntrant,
    target: { eventId: event.id, entrantId: entrants[index].id },
  }));
  const roundCount = Math.max(...plans.map(plan => (plan.scores ?? plan.pacesMs ?? []).length));

  for (let round = 1; round <= roundCount; round += 1) {
    if (round > 1) {
      await runThunk(startNextRound({ eventId: event.id }));
    }
    for (const thunk of plans.flatMap(plan => listRoundThunks(event, round, plan))) {
      await runThunk(thunk);
    }
  }
  for (const thunk of plans.flatMap(listIncidentThunks)) {
    await runThunk(thunk);
  }
}
