export const sessions = {
  hint: 'If you do not know one of these, sign it out, then change the password of your e-mail.',
  unnamed: 'Unnamed device',
  since: 'Signed in {{when}}',
  current: 'This device',
  end: 'Sign out',
  endNamed: 'Sign out {{device}}',
};
