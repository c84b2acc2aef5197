export const activity = {
  older: 'Ver anteriores',
  account: 'Cuenta',
  allAccounts: 'Toda cuenta',
  type: 'Tipo',
  allTypes: 'Todo tipo',
  status: 'Estado',
  allStatuses: 'Todo estado',
  noMatches: 'Ningún movimiento coincide',
  clearFilters: 'Quitar filtros',
  noneHint: 'Tu sueldo y tus pagos aparecerán aquí.',
};
