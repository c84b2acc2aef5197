export const activity = {
  older: 'Ver anteriores',
  account: 'Cuenta',
  allAccounts: 'Todas las cuentas',
  type: 'Tipo',
  allTypes: 'Todos los tipos',
  status: 'Estado',
  allStatuses: 'Todos los estados',
  noMatches: 'Ningún movimiento coincide',
  clearFilters: 'Quitar filtros',
  noneHint: 'Tu sueldo y tus pagos aparecerán aquí.',
};
