export const ROW_HEIGHT = 56;
export const COLUMN_WIDTH = 86;
export const ENTRANT_COLUMN_WIDTH = 168;
export const HEADER_HEIGHT = 34;
