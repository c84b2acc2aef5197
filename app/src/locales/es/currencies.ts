export const currencies = {
  USD: 'Dólar',
  MXN: 'Peso mexicano',
  EUR: 'Euro',
  CAD: 'Dólar canadiense',
  GBP: 'Libra esterlina',
};
