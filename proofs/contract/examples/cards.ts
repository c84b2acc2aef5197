import { type Examples, none, signInAttempt } from './example';

export const CARD_EXAMPLES = {
  'POST /auth/request': ({ user }) => ({ body: { email: user.email, language: 'es' } }),
  'POST /auth/verify': (owner) => signInAttempt(owner, '', owner.user.email),
  'POST /auth/sign-out': none,
  'GET /card': none,
  'PATCH /card': () => ({ body: { status: 'frozen' } }),
  'POST /card/replace': () => ({ body: { reason: 'lost' } }),
  'POST /card/reveal': none,
  'GET /card/declines': () => ({ query: { limit: 5 } }),
  'GET /sessions': none,
  'DELETE /sessions/{id}': async ({ user }) => ({
    params: { id: String((await user.call('GET /sessions')).items[0]?.id) },
  }),
} satisfies Examples;
