export const PORTFOLIOS_MIGRATION = '';
