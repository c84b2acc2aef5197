export const currencies = {
  USD: 'US dollar',
  MXN: 'Mexican peso',
  EUR: 'Euro',
  CAD: 'Canadian dollar',
  GBP: 'British pound',
};
