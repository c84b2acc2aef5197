import type { Context } from '../context';
import type { Feature } from '../handler';
import type { Sending } from '../transfers/feature';
import { requestReceived } from './messages';
import { requestRoutes } from './routes';

export function createRequests(context: Context, { sending }: { sending: Sending }): Feature<'/requests'> {
  return {
    handlers: requestRoutes(context, sending.recipients, sending.transfers),
    messageKinds: [requestReceived],
  };
}
