export const HISTORY_LIMIT = 500;

export const MAX_FOLDER_NAME = 40;

export const MAX_CODE_NAME = 80;
