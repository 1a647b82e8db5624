export const DEFAULT_ICON_COLOR = '#000000';

export const MAX_RECENT_STICKERS = 30;
