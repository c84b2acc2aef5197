import { addDays, operatorDay } from '@wallet/server/basics';
import { type Examples, named, signInAttempt } from './example';

const ROSTER = 'Employee ID,Date of Birth\nR1,1990-06-15\n';

export const PAYROLL_EXAMPLES = {
  'POST /enroll': async (owner) => {
    const { email, ...hired } = await owner.backstage.hire();
    const { token } = await owner.backstage.call(
      undefined,
      'POST /auth/verify',
      await signInAttempt(owner, '', email),
    );
    return { token, body: { ...hired, residenceCountry: 'US', residenceState: 'IL' } };
  },
  'POST /admin/api/auth/request': ({ administrator }) => ({ body: { email: administrator.email } }),
  'POST /admin/api/auth/verify': (owner) => signInAttempt(owner, '/admin/api', owner.administrator.email),
  'POST /admin/api/imports': ({ user }) => ({
    query: { kind: 'payroll', payDate: new Date().toISOString().slice(0, 10) },
    body: `Employee ID,Net Pay\n${user.employeeId},12.34\n`,
  }),
  'POST /admin/api/imports/{id}/commit': ({ backstage, administrator }) =>
    named(
      backstage.call(administrator.token, 'POST /admin/api/imports', {
        query: { kind: 'roster' },
        body: ROSTER,
      }),
    ),
  'POST /admin/api/imports/{id}/cancel': async ({ backstage, administrator: { token }, user }) => {
    const { params } = await named(
      backstage.call(token, 'POST /admin/api/imports', {
        query: { kind: 'payroll', payDate: addDays(operatorDay(await backstage.now()), 7) },
        body: `Employee ID,Net Pay\n${user.employeeId},12.34\n`,
      }),
    );
    const body = { when: 'payDate', allowDuplicate: true };
    await backstage.call(token, 'POST /admin/api/imports/{id}/commit', { params, body });
    return { params };
  },
} satisfies Examples;
