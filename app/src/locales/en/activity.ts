export const activity = {
  older: 'Show older',
  account: 'Account',
  allAccounts: 'All accounts',
  type: 'Type',
  allTypes: 'All types',
  status: 'Status',
  allStatuses: 'Any status',
  noMatches: 'No transactions match',
  clearFilters: 'Clear filters',
  noneHint: 'Your wages and payments will show here.',
};
