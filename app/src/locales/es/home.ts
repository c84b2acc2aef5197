export const home = {
  total: 'Saldo total',
  totalUnavailable: 'Total no disponible',
  totalUnavailableDetail: 'No hay tipos de cambio por ahora. Cada saldo de abajo está al día.',
  send: 'Enviar',
  request: 'Solicitar',
  convert: 'Convertir',
  payBill: 'Pagar',
  latest: 'Recientes',
  noneHint: 'Tu sueldo aparecerá aquí el día de pago.',
};
