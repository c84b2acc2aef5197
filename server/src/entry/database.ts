// Opening, migrating and querying a database.
export * from '../db/batcher';
export * from '../db/checkedClock';
export * from '../db/connectionsOnOffer';
export * from '../db/currencies';
export * from '../db/database';
export * from '../db/ids';
export * from '../db/migrate';
export * from '../db/postgres';
export * from '../db/sandboxMark';
export * from '../db/table';
