// Building and running a server.
export * from '../features/context';
export * from '../http/metricsServer';
export * from '../server';
