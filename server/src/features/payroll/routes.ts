import type { HandlersUnder } from '../handler';
import { reviewOverApi } from './importCalls';
import type { Payroll } from './feature';

export function payrollRoutes(payroll: Payroll): HandlersUnder<'/admin/api/imports'> {
  return {
    'POST /admin/api/imports': ({ administrator, query, file }) =>
      reviewOverApi(payroll.reviews, administrator, query, file),
    'POST /admin/api/imports/{id}/commit': ({ administrator, params, body, idempotency }) =>
      payroll.commit({ ...body, actor: administrator, importId: params.id, idempotency }),
    'POST /admin/api/imports/{id}/cancel': ({ administrator, params, idempotency }) =>
      payroll.cancel({ actor: administrator, importId: params.id, idempotency }),
  };
}
