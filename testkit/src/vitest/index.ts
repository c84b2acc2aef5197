// The kit tied to Vitest's hooks, so that whatever a test opens ends with it.
export * from './deployments';
export * from './engines';
export * from './localServer';
export * from './perTest';
export * from './plantFaults';
export * from './scene';
export * from './waiting';
