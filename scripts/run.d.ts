import type { SpawnSyncOptions } from 'node:child_process';

export const ROOT: string;
export function runNode(args: string[], options?: SpawnSyncOptions): void;
export function runNpm(args: string[], options?: SpawnSyncOptions): void;
