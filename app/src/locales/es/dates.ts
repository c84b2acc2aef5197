export const dates = {
  months: 'ene feb mar abr may jun jul ago sep oct nov dic',
  short: '{{day}} {{month}}',
  withYear: '{{day}} {{month}} {{year}}',
  today: 'Hoy',
  yesterday: 'Ayer',
  asOf: 'al corte: {{time}}',
};
