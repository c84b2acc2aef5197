// For any runner. What needs Vitest is in ./vitest.
export * from './backstage';
export * from './cli';
export * from './deployment';
export * from './employers';
export * from './http';
export * from './ledgerFaults';
export * from './localPostgres';
export * from './localSmtp';
export * from './payer';
export * from './races';
export * from './root';
export * from './sandboxProcess';
export * from './serve';
export type { Engine, Storage } from './storage';
export * from './templates';
export * from './testSandbox';
export * from './until';
export { balancesByName, type Client, type Hired, type User } from './user';
