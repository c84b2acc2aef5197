export const profile = {
  displayCurrency: 'Moneda del total',
  displayCurrencyHint: 'Inicio muestra tu saldo total en esta moneda.',
};
