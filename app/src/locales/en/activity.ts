export const activity = { older: 'Show older' };
