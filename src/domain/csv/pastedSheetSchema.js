import { object, string } from 'yup';
import { BYTES_PER_MEGABYTE, MAX_CSV_BYTES } from '../limits';
import { countUtf8Bytes } from '../text';

export const SHEET_SIZE_LIMIT = `${MAX_CSV_BYTES / BYTES_PER_MEGABYTE} MB`;

export const pastedSheetSchema = object({
  text: string()
    .matches(/\S/, 'Paste some lines here, or choose a file')
    .test(
      'size',
      `This text is over the ${SHEET_SIZE_LIMIT} limit. Import it in parts.`,
      text => countUtf8Bytes(text) <= MAX_CSV_BYTES,
    ),
});
