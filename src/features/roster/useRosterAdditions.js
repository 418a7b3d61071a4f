import { useState } from 'react';
import { addToRoster } from './rosterThunks';
import { useRosterChange } from './useRosterChange';

/** Queues payloads of addToRoster. A typed name that is refused or fails is kept for a retry. */
export function useRosterAdditions(eventId, options) {
  const changeRoster = useRosterChange(eventId);
  const [failedAdditions, setFailedAdditions] = useState([]);

  async function addParticipant(addition) {
    const isSaved = await changeRoster(addToRoster, { ...addition, ...options });
    if (!isSaved && addition.displayName) {
      setFailedAdditions(additions => [...additions, addition]);
    }
  }

  function retryFailedAdditions() {
    setFailedAdditions([]);
    failedAdditions.forEach(addParticipant);
  }

  const failedNames = failedAdditions.map(addition => addition.displayName);
  return { addParticipant, failedNames, retryFailedAdditions };
}
