import { expect, test } from 'vitest';
import { createLog } from './log';

function logged(err) {
  let line = '';
  createLog('info', { write: (text) => (line = text) }).error({ err }, 'failed');
  return line;
}

test.each([
  ['invalid input syntax for type date: "19/04/88"', '19/04/88'],
  [`Unexpected token 'x', "{"code":"1234"x" is not valid JSON`, '1234'],
  ['No such date: 1988-04-19', '1988'],
  ['Cannot convert 2134567890124471x to a BigInt', '2134567890124471'],
  ['No mailbox for ana@example.com', 'ana@'],
  ['Unknown token q3Jx-0Zr8uVn_2LwYc5HkTg7BdMs1EoPa9FiRt4NzXe', 'q3Jx'],
  ['bad value "one\n    at secret"', 'secret'],
])('drops the value from %j', (message, value) => {
  const { err } = JSON.parse(logged(new Error(message)));
  expect(JSON.stringify(err)).not.toContain(value);
  expect(err.message).toContain(message.slice(0, 7));
});

test('keeps what locates an error, and nothing else that a driver adds', () => {
  const error = Object.assign(new Error('duplicate key'), {
    code: '23505',
    constraint: 'users_phone_key',
    detail: 'Key (phone)=(+13127000001) already exists.',
  });
  expect(JSON.parse(logged(error)).err).toEqual({
    type: 'Error',
    message: 'duplicate key',
    code: '23505',
    constraint: 'users_phone_key',
    stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
  });
});
