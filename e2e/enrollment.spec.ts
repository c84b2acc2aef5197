import { expect, test } from './support';

async function signIn({ app, backstage }, email) {
  await app.field('E-mail').fill(email);
  await app.button('Send code').click();
  await app.field('Code').fill(await backstage.codeFor(email));
  await app.button('Sign in').click();
}

async function enroll(app, { employerCode, employeeId, dob, phone }) {
  await app.field('Employer code').fill(employerCode);
  await app.field('Employee ID').fill(employeeId);
  await app.field('Date of birth').fill(dob);
  await app.pick('State', 'Illinois');
  await app.field('Phone number').fill(phone.slice(2));
  await app.button('Open my wallet').click();
}

test('an unknown employee ID is not eligible and gets no account', async ({ app, backstage, page }) => {
  const hired = await backstage.hire();
  await app.open();
  await signIn({ app, backstage }, hired.email);
  await enroll(app, { ...hired, employeeId: 'NOBODY' });

  await expect(app.text('Not eligible: your employer is not enrolled')).toBeVisible();
  await expect(app.field('Employee ID')).toHaveValue('NOBODY');
  const token = await page.evaluate(() => localStorage.getItem('wallet.token'));
  await expect(backstage.call(token, 'GET /accounts')).rejects.toThrow('NOT_ENROLLED');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a newly enrolled user has USD 0.00 and no transactions', async ({ app, backstage }) => {
      const hired = await backstage.hire();
      await app.open();
      await signIn({ app, backstage }, hired.email);
      await enroll(app, hired);

      await expect(app.balance('USD')).toContainText('USD 0.00');
      await expect(app.text('No transactions yet')).toBeVisible();
    });
  });
}

test('a wrong code is refused, and the right one still signs in', async ({ app, backstage }) => {
  const { email } = await backstage.hire();
  await app.open();
  await app.field('E-mail').fill(email);
  await app.button('Send code').click();
  await app.field('Code').fill('00000000');
  await app.button('Sign in').click();
  await expect(app.text(/That code is wrong or has expired/)).toBeVisible();

  await app.field('Code').fill(await backstage.codeFor(email));
  await app.button('Sign in').click();
  await expect(app.button('Open my wallet')).toBeVisible();
});
