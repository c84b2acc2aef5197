export const home = {
  total: 'Saldo total',
  totalUnavailable: 'Total no disponible',
  totalUnavailableDetail: 'No hay tipos de cambio por ahora. Cada saldo de abajo está al día.',
  send: 'Enviar',
  request: 'Solicitar',
  convert: 'Convertir',
  payBill: 'Pagar',
  latest: 'Recientes',
  alerts: {
    failed: 'Tu pago a {{name}} no se realizó',
    reversed: 'Tu pago a {{name}} fue devuelto',
    dismiss: 'Cerrar',
    more: 'Más avisos sin ver: {{number}}',
  },
  noneHint: 'Tu sueldo aparecerá aquí el día de pago.',
};
