export const convert = {
  to: 'A',
  amountToPay: 'Monto a pagar',
  amountToGet: 'Monto a recibir',
  swap: 'Invertir monedas',
  max: 'Todo',
  now: 'Ahora {{amount}}',
  youGet: 'Recibes',
  enterAmount:
    'Nuestro tipo de cambio incluye un margen de {{percent}}%. Escribe un monto para fijarlo por {{seconds}} segundos.',
  nothingToSwap: 'Aún no tienes {{currency}} para convertir.',
  chart: {
    span: 'Periodo',
    short: {
      '1': '1D',
      '7': '1S',
      '30': '1M',
    },
    long: {
      '1': 'Último día',
      '7': 'Última semana',
      '30': 'Último mes',
    },
    range: 'Mín. {{low}} · Máx. {{high}}',
    title: 'Historial del tipo medio',
    description: 'Tipo de cambio medio, {{from}} a {{to}}: pasó de {{first}} a {{last}}',
    empty: 'Aún no hay historial de este periodo.',
    unavailable: 'No se pudo cargar el historial.',
  },
  from: 'De',
};
