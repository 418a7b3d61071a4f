import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { saveSettings } from '../../settings/settingsSlice';
import { selectEntryDirection } from '../grid/gridSelectors';

const DIRECTIONS = {
  entrant: { label: 'Next: entrant', icon: 'arrow-down', opposite: 'lap' },
  lap: { label: 'Next: lap', icon: 'arrow-right', opposite: 'entrant' },
};

/** Switches "Save and next" between going down the entrants and along the laps. */
export const DirectionChip = memo(function DirectionChip({ onChange }) {
  const dispatch = useDispatch();
  const { label, icon, opposite } = DIRECTIONS[useSelector(selectEntryDirection)];

  function handlePress() {
    dispatch(saveSettings({ fields: { entryDirection: opposite } }));
    onChange();
  }

  return <ChoiceChip role="button" label={label} icon={icon} onPress={handlePress} />;
});
