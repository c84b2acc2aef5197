export const move = {
  convertHint: 'Entre tus propias monedas',
  notOpen: 'Aún no está disponible',
  notOpenHint: 'Por ahora puedes convertir dinero y pagar servicios.',
};
