export const BACKUP_FORMAT = 'qr-code-pdf-tool-backup';

export const BACKUP_VERSION = 1;

/** A media file is cut into pieces of this size, one to a line. */
export const BACKUP_CHUNK_BYTES = 384 * 1024;

/** No backup has a longer line, so a file that does is refused before it fills the memory. */
export const MAX_BACKUP_LINE_BYTES = 32 * 1024 * 1024;
