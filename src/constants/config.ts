export const API_TIMEOUT_MS = 10_000;
export const LOCATION_TIMEOUT_MS = 15_000;

/** Android's AsyncStorage writes a value of about 2 MB or more, but cannot read it back. */
export const MAX_STORED_VALUE_BYTES = 1_500_000;

export const MAX_BACKUP_BYTES = 50_000_000;
