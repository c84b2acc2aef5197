import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Database } from '@wallet/server/database';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { Engine, Storage } from '../storage';
import { type Contents, newStorage } from '../templates';
import { TestSandbox, type TestSandboxOptions } from '../testSandbox';

export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'wallet-scratch-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function scratchStorage(contents: Contents, engine?: Engine): Promise<Storage> {
  const storage = await newStorage(contents, engine);
  onTestFinished(() => storage.remove());
  return storage;
}

export async function scratchDatabase(contents: Contents, engine?: Engine): Promise<Database> {
  const db = await (await scratchStorage(contents, engine)).open();
  onTestFinished(() => db.close());
  return db;
}

export async function scratchSandbox(options?: TestSandboxOptions): Promise<TestSandbox> {
  const sandbox = await TestSandbox.start(options);
  onTestFinished(() => sandbox.close());
  return sandbox;
}

export async function openSocket(url: string, token: string): Promise<Socket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return socket;
}
