export const MAX_EVENT_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_GAMER_TAG_LENGTH = 30;
export const MAX_TEAM_NAME_LENGTH = 40;
export const MAX_TEAM_TAG_LENGTH = 6;
export const MAX_CATALOG_NAME_LENGTH = 30;
export const MAX_PENALTY_REASON_LENGTH = 60;

export const MAX_ROUNDS = 50;
export const MAX_LAPS = 200;
export const MIN_ENTRANTS = 2;
export const MAX_ENTRANTS = 512;
export const MAX_LAP_TIMES_PER_EVENT = 200_000;

export const MIN_LAP_MS = 1;
export const MAX_LAP_MS = 5_999_998;
export const MAX_PENALTY_MS = 3_600_000;
export const MAX_SCORE = 9999;
export const MAX_POINTS = 9999;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_BACKUP_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_CSV_BYTES = 5 * BYTES_PER_MEGABYTE;
