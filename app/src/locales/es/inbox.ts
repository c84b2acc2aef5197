export const inbox = {
  needsYou: 'Por atender',
  markRead: 'Ya los vi',
  review: 'Revisar',
  unread: 'Sin leer',
  withUnread: 'Avisos, sin leer: {{number}}',
  none: 'Aún no hay avisos',
  noneHint: 'Aquí te avisamos cuando llegue tu sueldo, venza un recibo o un pago necesite tu atención.',
};
