export const transaction = {
  type: {
    payroll: 'Payroll',
    card: 'Card',
    p2p_out: 'Sent',
    p2p_in: 'Received',
    xborder: 'To Mexico',
    fx: 'Convert',
    bill: 'Bill',
    internal: 'Sub-account',
  },
  status: {
    pending: 'Pending',
    completed: 'Completed',
    failed: 'Failed',
    reversed: 'Reversed',
  },
  refunded: 'Refunded',
  cancelled: 'Cancelled',
  cardRefund: 'Card refund',
  pair: '{{from}} to {{to}}',
  none: 'No transactions yet',
};
