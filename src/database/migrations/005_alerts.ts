export const ALERTS_MIGRATION = '';
