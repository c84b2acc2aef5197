import { failedBill, pendingBill } from './bills';
import { type Examples, none } from './example';

export const MESSAGE_EXAMPLES = {
  'GET /messages': (owner) => failedBill(owner).then(none),
  'POST /messages/read': () => ({ body: { ids: [] } }),
  'GET /cases': none,
  'POST /cases': async (owner) => ({
    body: { transactionId: (await pendingBill(owner)).params.id, reason: 'notReceived', note: 'Not there' },
  }),
  'GET /statement': () => ({ query: { from: '2027-01-01', to: '2027-12-31' } }),
  'GET /alerts': (owner) => failedBill(owner).then(none),
  'DELETE /alerts/{id}': failedBill,
} satisfies Examples;
