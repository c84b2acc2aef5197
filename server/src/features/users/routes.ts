import { found } from '../../refusal';
import type { Context } from '../context';
import { employersById } from '../employers/employers';
import type { Call, HandlersUnder } from '../handler';
import { TERMS } from './terms';
import { type Holder, toUser, users, usersById } from './users';

const savePreferences = users.update('id', ['displayCurrency', 'language', 'mailMoneyIn', 'mailReminders']);

export function userRoutes({ db, money, currencies, settings }: Context): HandlersUnder<'/me' | '/config'> {
  return {
    'GET /config': () =>
      Promise.resolve({
        currencies: currencies.all,
        operator: settings.operator,
        terms: TERMS,
        partnerName: settings.partnerName,
        regulators: settings.regulators,
      }),

    'GET /me': async ({ user }) => {
      const employers = await employersById(db, [user.employerId]);
      return toUser(user, found(employers.get(user.employerId)).name, settings.gate);
    },

    'PATCH /me': money.define({
      load: (tx, calls: Call<'PATCH /me'>[]) =>
        Promise.all([
          usersById(
            tx,
            calls.map(({ actorId }) => actorId),
          ),
          employersById(
            tx,
            calls.map(({ user }) => user.employerId),
          ),
        ]),
      decide({ user, body }, books, [latest, employers]) {
        if (body.displayCurrency) currencies.get(body.displayCurrency, 'displayCurrency');
        const changed = { ...found(latest.get(user.id)), ...body } as Holder;
        const employer = found(employers.get(user.employerId));
        books.write(savePreferences, changed);
        return toUser(changed, employer.name, settings.gate);
      },
    }),
  };
}
