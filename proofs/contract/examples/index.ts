import { ACTIVITY_EXAMPLES } from './activity';
import { BILL_EXAMPLES } from './bills';
import { CARD_EXAMPLES } from './cards';
import type { Examples } from './example';
import { FX_EXAMPLES } from './fx';
import { MESSAGE_EXAMPLES } from './messages';
import { PAYROLL_EXAMPLES } from './payroll';
import { PLAN_EXAMPLES } from './plans';

/** A call that succeeds, for every route. A route added to the contract does not compile until it has one. */
export const EXAMPLES: Required<Examples> = {
  ...ACTIVITY_EXAMPLES,
  ...BILL_EXAMPLES,
  ...CARD_EXAMPLES,
  ...FX_EXAMPLES,
  ...MESSAGE_EXAMPLES,
  ...PAYROLL_EXAMPLES,
  ...PLAN_EXAMPLES,
};
