/** Names that HTML, SQL, a spreadsheet, a file system or a text encoding could misread. */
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
];
