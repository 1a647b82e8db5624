export const MAX_QUANTITY = 999_999_999;
