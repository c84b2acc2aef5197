export const profile = {
  displayCurrency: 'Display currency',
  displayCurrencyHint: 'Home shows your total balance in this currency.',
};
