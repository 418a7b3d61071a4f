import zipObject from 'lodash/zipObject';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  changeCategory,
  changeLaps,
  changeMode,
  changeRankingMethod,
  DEFAULT_FORMAT,
} from '../../../domain/eventFormat';
import { selectModes } from '../../catalog/catalogSlice';

const FORMAT_FIELDS = Object.keys(DEFAULT_FORMAT);

/** Returns the form's current format, and change handlers that update its dependent fields. */
export function useEventFormat({ control, setValue, trigger }, event) {
  const context = { modes: useSelector(selectModes), event };
  const format = zipObject(FORMAT_FIELDS, useWatch({ control, name: FORMAT_FIELDS }));

  function setFormat(nextFormat) {
    for (const name of FORMAT_FIELDS) {
      setValue(name, nextFormat[name], { shouldDirty: true });
    }
    trigger(FORMAT_FIELDS);
  }

  return {
    format,
    handleCategoryChange: categoryId => setFormat(changeCategory(format, categoryId, context)),
    handleModeChange: modeId => setFormat(changeMode(format, modeId, context)),
    handleLapsChange: laps => setFormat(changeLaps(format, laps, context)),
    handleRankingMethodChange: method => setFormat(changeRankingMethod(format, method, context)),
  };
}
