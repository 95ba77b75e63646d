export type CloseTables = object;
