import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { buildLapTimes } from '../../test/builders';

// Options of buildEventCollections, without a status, for flows that start with recorded times.

const LAP_OFFSETS_MS = [1310, 420, 0, 265, 730];

const APEX = { tag: 'APX', color: '#FF7A45' };
const NOVA = { tag: 'NVA', color: '#4DB2FF' };
const REDLINE = { tag: 'RDR', color: '#FF5C8A' };
const VOLTAGE = { tag: 'VLT', color: '#42E0B0' };

function buildKartLaps(...bestLapsMs) {
  return buildLapTimes(...bestLapsMs.map(ms => LAP_OFFSETS_MS.map(offsetMs => ms + offsetMs)));
}

/** Mika leads until round 3, and a penalty drops Dev behind Kofi in the final result. */
export const KART_CUP = {
  rounds: 3,
  laps: 5,
  currentRound: 3,
  teams: {
    Apex: ['Mika Tanaka', 'Kofi Mensah'],
    'Nova Racing': ['Zoë Laurent', 'Lena Vogel'],
    Redline: ['Dev Rao', 'Noor Haddad'],
    Voltage: ['Ines Duarte', 'Sam Okoro'],
  },
  timing: {
    'Zoë Laurent': { ...NOVA, lapTimes: buildKartLaps(67_133, 66_902, 66_391) },
    'Mika Tanaka': { ...APEX, lapTimes: buildKartLaps(66_204, 67_659, 66_848) },
    'Kofi Mensah': { ...APEX, lapTimes: buildKartLaps(68_244, 66_870, 66_883) },
    'Dev Rao': { ...REDLINE, lapTimes: buildKartLaps(67_702, 67_566, 66_515), penaltyMs: 5000 },
    'Ines Duarte': { ...VOLTAGE, lapTimes: buildKartLaps(68_021, 69_222, 67_402) },
    'Lena Vogel': { ...NOVA, lapTimes: buildKartLaps(68_708, 68_222, 67_955) },
    'Sam Okoro': { ...VOLTAGE, lapTimes: buildKartLaps(69_836, 69_537, 68_730) },
    'Noor Haddad': { ...REDLINE, lapTimes: buildKartLaps(70_590, 70_114), finishStatus: 'dnf' },
  },
};

export const KART_CUP_ORDER = Object.keys(KART_CUP.timing);

/** Maps each name to the lap times of one round. */
export function buildTiming(lapsMsByName) {
  return mapValues(lapsMsByName, lapsMs => ({ lapTimes: buildLapTimes(lapsMs) }));
}

/** A one-round race whose order changes from lap to lap. `lapCount` must be a multiple of 4. */
export function buildLargeRace(playerCount, lapCount) {
  const players = range(1, playerCount + 1).map(number => `Driver ${number}`);
  // The offsets cancel out every four laps, so the players finish in roster order.
  const getLapMs = (playerIndex, lapIndex) =>
    88_000 + playerIndex * 13 + ((playerIndex + lapIndex) % 4) * 211;
  const entries = players.map((name, index) => [
    name,
    range(lapCount).map(lapIndex => getLapMs(index, lapIndex)),
  ]);
  return {
    name: 'Hot Lap Open',
    laps: lapCount,
    players,
    timing: buildTiming(Object.fromEntries(entries)),
  };
}
