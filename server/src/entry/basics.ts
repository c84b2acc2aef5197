// Light parts that need no database: time, the log, refusals, settings and the look of pages.
export * from '../calendar';
export * from '../clock';
export * from '../employerPages/html';
export * from '../employerPages/pageStyle';
export * from '../log';
export * from '../refusal';
export * from '../settings';
