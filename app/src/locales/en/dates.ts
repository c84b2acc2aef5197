export const dates = {
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  short: '{{month}} {{day}}',
  withYear: '{{month}} {{day}}, {{year}}',
  today: 'Today',
  yesterday: 'Yesterday',
  asOf: 'as of {{time}}',
};
