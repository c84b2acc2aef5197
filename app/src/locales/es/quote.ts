export const quote = {
  rate: 'Tipo de cambio',
  midRate: 'Tipo de cambio medio',
  spread: 'Margen ({{percent}}%)',
  heldFor: 'Fijo por {{seconds}} s',
  expired: 'La cotización venció',
  expiredTitle: 'Actualiza la cotización para continuar',
  expiredDetail: 'Esta ya venció. No se movió dinero.',
  refresh: 'Actualizar cotización',
  offline: 'Para cotizar necesitas conexión. El tipo de cambio aparecerá en cuanto vuelva.',
  change: {
    same: 'Igual que la cotización anterior',
    getMore: 'Mejor que antes: recibes {{amount}} más',
    getLess: 'Peor que antes: recibes {{amount}} menos',
    payLess: 'Mejor que antes: pagas {{amount}} menos',
    payMore: 'Peor que antes: pagas {{amount}} más',
  },
};
