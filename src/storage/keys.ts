export const PROJECT_KEY_PREFIX = 'tillera/project/';
export const DRAFT_KEY_PREFIX = 'tillera/emergence-draft/';
export const REFERENCE_KEY = 'tillera/reference';
export const PREFERENCES_KEY = 'tillera/preferences';
