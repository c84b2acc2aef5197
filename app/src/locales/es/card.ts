export const card = {
  name: 'Tarjeta de nómina',
  endsIn: 'Tarjeta con terminación {{last4}}',
  status: { active: 'Activa', frozen: 'Congelada', closed: 'Cancelada' },
  balance: 'Saldo vinculado',
  copyNumber: 'Copiar el número',
  freeze: 'Congelar tarjeta',
  freezeHint: 'Una tarjeta congelada rechaza las compras. El resto de tu billetera sigue funcionando.',
  closedHint: 'Rechaza todas las compras. Tu dinero sigue en tu billetera. Para ayuda: {{contact}}',
  transactions: 'Compras',
  none: 'Aún no hay compras',
  noneHint: 'Lo que compres con la tarjeta aparecerá aquí.',
};
