import sample from 'lodash/sample';

export const TIPS = [
  'Assign a host before you start.',
  'Type 107500 on the keypad to enter 01:07.500.',
  '“Save and next” takes you straight to the next empty cell.',
  'The stopwatch records a lap with one tap on the entrant.',
  'For a time trial, tap one entrant to start only their clock.',
  'Missed a stopwatch tap? Open the lap and split it in two.',
  'Tapped once too often? Merge the lap with the next one.',
  'Mark a cut corner as invalid, and it can’t be a best lap.',
  'Undo steps back through times, penalties and moves.',
  'Purple marks the fastest lap, green a personal best.',
  'Tap a name in the lap grid to give a penalty or a DNF.',
  'Someone left early? Mark them DNF to keep their laps.',
  'Late arrivals can join while the event is live.',
  'The stopwatch keeps time even if you lock the phone.',
  'Duplicate a finished qualifying to line up the race in its order.',
  'No laps to time? Rank by Score for kills, maps or cup points.',
  'Auto-order puts a dragged order back in line with the times.',
  'Linking a team adds all its members to the roster.',
  'Have a sign-up sheet? Import it instead of retyping names.',
  'Gamer tags tell players with the same name apart.',
  'Spotted a mistake after the finish? Reopen the event from Results.',
  'Replay shows how the order changed from round to round.',
  'Set your default points in Settings before you start an event.',
  'Add your own event fields, such as Track or Map, in Settings.',
  'Contact notes never appear in invites, screenshots or reports.',
  'Back up after a big event. Your data lives only on this phone.',
];

/** Returns a random tip other than `previousTip`. */
export function pickTip(previousTip) {
  return sample(TIPS.filter(tip => tip !== previousTip));
}
