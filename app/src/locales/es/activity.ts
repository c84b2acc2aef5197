export const activity = { older: 'Ver anteriores' };
