/** File systems stop at 255 bytes; this leaves room for a number and the extension. */
export const FILE_NAME_MAX_BYTES = 120;
