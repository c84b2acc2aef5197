export const card = {
  name: 'Payroll card',
  endsIn: 'Card ending in {{last4}}',
  status: { active: 'Active', frozen: 'Frozen', closed: 'Closed' },
  balance: 'Linked balance',
  copyNumber: 'Copy card number',
  freeze: 'Freeze card',
  freezeHint: 'A frozen card declines purchases. The rest of your wallet keeps working.',
  closedHint: 'It declines every purchase. Your money is still in your wallet. For help: {{contact}}',
  transactions: 'Card transactions',
  none: 'No card transactions yet',
  noneHint: 'What you buy with the card will show here.',
};
