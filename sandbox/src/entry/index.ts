// Starting a sandbox, and who is in its samples.
export { SAMPLE_ADMINISTRATOR } from '../sampleData';
export { SAMPLE_HOLDERS, UNCLAIMED_SAMPLES } from '../sampleWallets';
export * from '../sandbox';
