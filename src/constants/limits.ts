export const MIN_GOAL = 1;
export const MAX_GOAL = 10;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MOVE_FILE_BYTES = 64 * 1024 * 1024;
