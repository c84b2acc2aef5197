export const quote = {
  rate: 'Exchange Rate',
  midRate: 'Mid-market rate',
  spread: 'Spread ({{percent}}%)',
  heldFor: 'Held for {{seconds}} s',
  expired: 'Quote expired',
  expiredTitle: 'Refresh the quote to continue',
  expiredDetail: 'This one has expired. No money moved.',
  refresh: 'Refresh quote',
  offline: 'A live rate needs a connection. It will appear once you are back online.',
  change: {
    same: 'Same as the last quote',
    getMore: 'Better than before: you get {{amount}} more',
    getLess: 'Worse than before: you get {{amount}} less',
    payLess: 'Better than before: you pay {{amount}} less',
    payMore: 'Worse than before: you pay {{amount}} more',
  },
};
