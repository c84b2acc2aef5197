import { act } from '@testing-library/react-native';
import { ERROR_STATUS } from '@wallet/core/errors';
import { aSummary } from './bills';
import { accountList, aUser, CONFIG } from './records';

const sockets = new Set();

export function fakeIo() {
  const handlers = new Map();
  const socket = {
    active: true,
    handlers,
    on: (event, handler) => handlers.set(event, handler),
    off: () => handlers.clear(),
    connect: () => undefined,
    disconnect: () => sockets.delete(socket),
  };
  sockets.add(socket);
  return socket;
}

/** A reply that refuses, with the code's own status. */
export const refusal = (code, details?) => ({ httpStatus: ERROR_STATUS[code], code, message: code, details });

/** A reply that never arrives. */
export function noReply() {
  throw new TypeError('Network request failed');
}

function paramsOf(route, method, path) {
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

/**
 * Replaces `fetch`. `replies` maps a route name to its reply, or to a function of `{ params, query, body, key, token }`
 * that gives one. It can be changed during a test. Any other route is `NOT_FOUND`.
 */
export function fakeServer(replies = {}) {
  const requests = [];
  const server = {
    reachable: true,
    replies: {
      'GET /config': CONFIG,
      'GET /me': aUser(),
      'PATCH /me': ({ body }) => aUser(body),
      'GET /accounts': accountList(),
      'GET /transactions': { items: [] },
      'GET /messages': { items: [], unread: 0, needingAction: [] },
      'GET /cases': { items: [] },
      'GET /card/declines': { items: [] },
      'GET /requests': { items: [] },
      'GET /payees': { items: [] },
      'GET /bills/summary': aSummary(),
      'GET /plans': { items: [] },
      'GET /fx/rates': {
        items: [{ to: 'MXN', midRate: '18.00000000', clientRate: '17.82000000' }],
        asOf: '2027-01-06T18:00:00.000Z',
      },
      'GET /fx/history': { items: [] },
      'POST /auth/sign-out': {},
      ...replies,
    },
    /** The requests that a route has had. */
    sent: (route) => requests.filter((request) => request.route === route),
    emit: (event, payload?) =>
      act(async () => sockets.forEach((socket) => socket.handlers.get(event)?.(payload))),
    closeSockets() {
      sockets.forEach((socket) => (socket.active = false));
      return server.emit('disconnect', 'io server disconnect');
    },
  };

  global.fetch = async (address, { method, headers, body }) => {
    if (!server.reachable) noReply();
    const { pathname, searchParams } = new URL(address);
    const route = Object.keys(server.replies).find((name) => paramsOf(name, method, pathname));
    const request = {
      route,
      params: route && paramsOf(route, method, pathname),
      query: Object.fromEntries(searchParams),
      body: body && JSON.parse(body),
      key: headers['Idempotency-Key'],
      token: headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);
    const given = route ? server.replies[route] : refusal('NOT_FOUND');
    const { httpStatus = 200, ...reply } = typeof given === 'function' ? await given(request) : given;
    return { status: httpStatus, json: async () => JSON.parse(JSON.stringify(reply)) };
  };
  return server;
}
