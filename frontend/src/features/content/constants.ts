/** Holds every downloaded file. The Android backup rules exclude it by this name. */
export const OFFLINE_DIRECTORY = 'offline';
export const IMAGE_DIRECTORY = `${OFFLINE_DIRECTORY}/images`;
