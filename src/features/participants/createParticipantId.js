import { getNextColor, getStableColor } from '../../domain/palette';
import { createId } from '../../store/createId';

/**
 * Returns a random id whose colour follows that of `previousId` in the palette. A participant's id
 * determines their colour, so participants created in sequence use every colour before repeating.
 */
export function createParticipantId(previousId = '') {
  const expectedColor = getNextColor(previousId);
  let id;
  do {
    id = createId();
  } while (getStableColor(id) !== expectedColor);
  return id;
}

/** Returns a function that continues the sequence of createParticipantId from `previousId`. */
export function createParticipantIdGenerator(previousId) {
  let latestId = previousId;
  return function generateId() {
    latestId = createParticipantId(latestId);
    return latestId;
  };
}
