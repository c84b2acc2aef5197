export const card = {
  endsIn: 'Tarjeta con terminación {{last4}}',
  status: { active: 'Activa', frozen: 'Congelada', closed: 'Cancelada' },
  balance: 'Saldo vinculado',
  freeze: 'Congelar tarjeta',
  freezeHint: 'Rechaza compras; tu billetera sigue funcionando',
  closedHint: 'Tu dinero sigue en tu billetera. Para una tarjeta nueva, contáctanos: {{contact}}',
  replacing: 'Estamos preparando tu nueva tarjeta',
  replacingHint:
    'La anterior está cancelada y tu dinero está a salvo. La nueva aparecerá aquí en cuanto esté lista.',
  owed: 'Debes {{amount}}',
  owedHint:
    'Una compra superó lo que había en tu cuenta principal. Cobraremos el resto cuando le llegue dinero, salvo que hayas reportado esa compra. No hay comisión.',
  details: {
    title: 'Datos de la tarjeta',
    hint: 'Número, vencimiento y código de seguridad',
    number: 'Número',
    expiry: 'Vence',
    securityCode: 'Código de seguridad',
    warning: 'Nunca te pediremos estos datos. No se guardan en este dispositivo.',
    copy: 'Copiar el número',
  },
  replace: {
    title: 'Perdida, robada o dañada',
    hint: 'Cancélala y recibe una nueva',
    what: '¿Qué pasó?',
    reasons: { lost: 'Perdida', stolen: 'Robada', damaged: 'Dañada' },
    detail:
      'La tarjeta con terminación {{last4}} deja de funcionar de inmediato y para siempre. Recibes un número nuevo sin costo y tu dinero se queda donde está.',
    limit:
      'Después de {{limit}} tarjetas nuevas en 30 días la cancelamos igual, pero debes pedirnos la siguiente.',
    stolenHint: 'Si ves una compra que no es tuya, ábrela y elige Reportar un problema.',
    confirm: 'Cancelar y reponer',
    keep: 'Conservar esta tarjeta',
  },
  declined: 'Rechazada',
  purchase: 'Compra',
  declines: {
    FROZEN: 'La tarjeta estaba congelada',
    CLOSED: 'La tarjeta estaba cancelada',
    WALLET_HELD: 'La billetera estaba suspendida',
    INSUFFICIENT_FUNDS: 'Saldo insuficiente',
    REFERENCE_REUSED: 'Solicitud repetida',
  },
  transactions: 'Compras',
  none: 'Aún no hay compras',
  noneHint: 'Lo que compres con la tarjeta aparecerá aquí.',
};
