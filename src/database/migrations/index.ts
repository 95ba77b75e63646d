import { CONVERTER_MIGRATION } from './001_converter';
import { HISTORY_MIGRATION } from './002_history';
import { PORTFOLIOS_MIGRATION } from './003_portfolios';
import { IMPORT_UNDO_MIGRATION } from './004_importUndo';
import { ALERTS_MIGRATION } from './005_alerts';

/** Append only: a released migration never changes. Each version has a file in `../fixtures`. */
export const MIGRATIONS = [
  CONVERTER_MIGRATION,
  HISTORY_MIGRATION,
  PORTFOLIOS_MIGRATION,
  IMPORT_UNDO_MIGRATION,
  ALERTS_MIGRATION,
];
