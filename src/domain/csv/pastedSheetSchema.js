import { object, string } from 'yup';
import { BYTES_PER_MEGABYTE, MAX_CSV_BYTES } from '../limits';

export const SHEET_SIZE_LIMIT = `${MAX_CSV_BYTES / BYTES_PER_MEGABYTE} MB`;

// A UTF-16 code unit is one byte below U+0080, two below U+0800 or as a surrogate, otherwise three.
function countUtf8Bytes(text) {
  const countCodeUnits = pattern => text.length - text.replace(pattern, '').length;
  return (
    text.length +
    countCodeUnits(/[\u0080-\uFFFF]+/g) +
    countCodeUnits(/[\u0800-\uD7FF\uE000-\uFFFF]+/g)
  );
}

export const pastedSheetSchema = object({
  text: string()
    .matches(/\S/, 'Paste some lines here, or choose a file')
    .test(
      'size',
      `This text is over the ${SHEET_SIZE_LIMIT} limit. Import it in parts.`,
      text => countUtf8Bytes(text) <= MAX_CSV_BYTES,
    ),
});
