export const home = {
  total: 'Saldo total',
  totalUnavailable: 'Total no disponible',
  totalUnavailableDetail: 'No hay tipos de cambio por ahora. Cada saldo de abajo está al día.',
  totalUnreachable: 'Necesita un tipo de cambio. Lo calculamos en cuanto haya conexión.',
  setAside: 'Incluye {{amount}} que apartaste',
  onCard: 'En tu tarjeta',
  comingUp: 'Próximos pagos',
  planned: {
    autopay: 'Automático el {{date}}, desde {{account}}',
    scheduledBill: 'Programado el {{date}}, desde {{account}}',
  },
  held: {
    title: 'Los pagos de tu billetera están detenidos',
    detail: 'Sigues recibiendo dinero. Para saber por qué, comunícate con {{name}} en {{contact}}.',
  },
  closed: {
    title: 'Esta billetera está cerrada',
    detail: 'Tus comprobantes siguen aquí. Para lo demás, comunícate con {{name}} en {{contact}}.',
  },
  owed: {
    title: 'Debes {{amount}} en tu tarjeta',
    detail: 'Se cobra la próxima vez que llegue dinero a tu cuenta principal. No hay comisión.',
    action: 'Ver la tarjeta',
  },
  send: 'Enviar',
  request: 'Solicitar',
  convert: 'Convertir',
  payBill: 'Pagar',
  latest: 'Recientes',
  noneHint: 'Tu sueldo aparecerá aquí el día de pago.',
};
