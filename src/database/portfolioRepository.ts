export type PortfolioTables = object;
