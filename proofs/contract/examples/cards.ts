import { type Examples, none, signInAttempt } from './example';

export const CARD_EXAMPLES = {
  'POST /auth/request': ({ user }) => ({ body: { email: user.email, language: 'es' } }),
  'POST /auth/verify': (owner) => signInAttempt(owner, '', owner.user.email),
  'POST /auth/sign-out': none,
  'GET /card': none,
  'PATCH /card': () => ({ body: { status: 'frozen' } }),
  'POST /card/reveal': none,
} satisfies Examples;
