import type { Kysely } from 'kysely';
import type { AlertTables } from './alertRepository';
import type { AnalyticsTables } from './analyticsRepository';
import type { CloseTables } from './closeRepository';
import type { DocumentTables } from './documentRepository';
import type { ImportTables } from './importRepository';
import type { PortfolioTables } from './portfolioRepository';
import type { RateTables } from './rateRepository';

/** The database, or a transaction on it. */
export type AppDatabase = Kysely<
  AlertTables &
    AnalyticsTables &
    CloseTables &
    DocumentTables &
    ImportTables &
    PortfolioTables &
    RateTables
>;
