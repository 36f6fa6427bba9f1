/**
 * The cache directory for files handed to the share sheet. It is deleted at the next launch,
 * because on Android the receiving app can still be reading when the sheet closes.
 */
export const SHARED_FILES_DIRECTORY = 'shared';
