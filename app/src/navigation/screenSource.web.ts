import { NoReplyError } from '../api/errors';
import type { ScreenSource } from './screenSource';

export const screenSource: ScreenSource = {
  async load() {
    screenSource.screens ??= await import('./laterScreens').catch((cause: unknown) => {
      throw new NoReplyError('The screens did not load', { cause });
    });
  },
};
