export const HISTORY_MIGRATION = '';
