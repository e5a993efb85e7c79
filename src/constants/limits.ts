// Lengths count code points, as they do on the server.
export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 4000;
export const MAX_SHORTCUT_LENGTH = 32;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_AI_INPUT_LENGTH = 4000;
export const MAX_INSTRUCTION_LENGTH = 500;
export const PREVIEW_LENGTH = 80;

export const MAX_CATEGORY_LEVEL = 3;

export const MAX_RECORDING_MS = 60_000;
export const AI_TIMEOUT_MS = 20_000;

/** The number of list rows that are read from the cache at a time. */
export const PAGE_SIZE = 50;
