// 50 code points of up to 4 bytes leave room for a suffix within the 255-byte file name limit.
const MAX_TITLE_LENGTH = 50;

// Every ASCII character other than a letter or digit, which covers path and URI syntax.
const SEPARATOR_PATTERN = /[^0-9A-Za-z\u00A1-\uFFFF]+/;

/** Builds a file name without extension from a user's `title`: "Friday-Kart-Cup-results". */
export function toFileName(title, suffix) {
  const words = [...title].slice(0, MAX_TITLE_LENGTH).join('').split(SEPARATOR_PATTERN);
  return [...words.filter(Boolean), suffix].join('-');
}
