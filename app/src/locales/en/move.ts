export const move = {
  convertHint: 'Between your own currencies',
  notOpen: 'Not available yet',
  notOpenHint: 'For now you can convert money and pay bills.',
};
