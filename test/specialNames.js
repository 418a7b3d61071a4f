/** Names that HTML, SQL, a spreadsheet, a file system, a text encoding or an object lookup could misread. */
export const SPECIAL_NAMES = [
  '<b>x</b>',
  '=1+1',
  'O\'Neil, "Ace"',
  'a/b',
  'Łukasz',
  '李明',
  '🏎️ Speedy',
  "'); DROP TABLE events; --",
  '007',
  'constructor',
  '__proto__',
];
