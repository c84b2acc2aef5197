// Building and running a server.
export * from '../features/context';
export * from '../server';
