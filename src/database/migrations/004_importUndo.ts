export const IMPORT_UNDO_MIGRATION = '';
