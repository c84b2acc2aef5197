export const payment = {
  kinds: {
    conversion: 'conversión de {{amount}}',
    bill: 'pago de {{amount}}',
    transfer: 'envío de {{amount}}',
    move: 'traspaso de {{amount}}',
  },
  checking: 'Estamos verificando tu {{what}}',
  checkingDetail: 'Aún no hay respuesta. Puedes reintentar: no se cobrará dos veces.',
  unrecordedDetail: 'Todavía no nos llega. Puedes reintentar: no se cobrará dos veces.',
  paid: 'Tu {{what}} sí se realizó',
  accepted: 'Recibimos tu {{what}}',
  refused: 'Tu {{what}} no se realizó',
  viewReceipt: 'Ver comprobante',
  discard: 'Descartar',
  discardTitle: '¿Descartar tu {{what}}?',
  discardDetail:
    'Buscaremos una vez más y dejaremos de verificar. Revisa tu Actividad antes de volver a pagar.',
  keepChecking: 'Seguir verificando',
  discardConfirm: 'Sí, descartar',
};
