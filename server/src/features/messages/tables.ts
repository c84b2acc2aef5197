import type { Message } from '@wallet/core/contract';
import { defineTable } from '../../db/table';

/** What a message opens. */
export type About = Pick<
  Message,
  'transactionId' | 'payeeId' | 'planId' | 'caseId' | 'requestId' | 'category'
>;

export interface MessageRow {
  id: string;
  userId: string;
  kind: string;
  about: About;
  facts: unknown;
  once: string | null;
  topics: string[] | null;
  needsActionUntil: Date | null;
  read: boolean;
  /** Urgent mail is queued ahead of what is only waiting, such as a payday's. */
  mail: 'urgent' | 'waiting' | 'queued' | 'skipped';
  createdAt: Date;
}

export const messages = defineTable<MessageRow>('messages', {
  id: 'uuid',
  userId: 'uuid',
  kind: 'text',
  about: 'json',
  facts: 'json',
  once: 'text',
  topics: 'jsonb',
  needsActionUntil: 'timestamptz',
  read: 'boolean',
  mail: 'text',
  createdAt: 'timestamptz',
});

export const keepMessages = messages.upsert('on conflict (user_id, once) where once is not null do nothing');
