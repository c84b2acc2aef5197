export const transaction = {
  type: {
    payroll: 'Nómina',
    card: 'Tarjeta',
    p2p_out: 'Enviado',
    p2p_in: 'Recibido',
    xborder: 'A México',
    fx: 'Conversión',
    bill: 'Servicio',
    internal: 'Subcuenta',
  },
  status: {
    pending: 'Pendiente',
    completed: 'Completado',
    failed: 'Fallido',
    reversed: 'Revertido',
  },
  refunded: 'Reembolsado',
  cancelled: 'Cancelado',
  cardRefund: 'Reembolso a tarjeta',
  pair: '{{from}} a {{to}}',
  none: 'Aún no hay movimientos',
};
