import type { FastifyInstance } from 'fastify';
import { reserveRoom } from '../employerPages/uploads';
import type { Callers } from '../features/handler';
import type { Payroll } from '../features/payroll/feature';

/** Before the API takes in an administrator's request, which may be a file. */
export function limitUploads(app: FastifyInstance, { files }: Payroll): void {
  app.addHook('preParsing', (request, reply, _payload, next) => {
    const { administrator } = (request.caller ?? {}) as Partial<Callers['administrator']>;
    if (administrator) reserveRoom(files, administrator.employerId, request, reply);
    next();
  });
}
