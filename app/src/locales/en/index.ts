import { activity } from './activity';
import { bills } from './bills';
import { card } from './card';
import { common } from './common';
import { convert } from './convert';
import { currencies } from './currencies';
import { dates } from './dates';
import { enrollment } from './enrollment';
import { errors } from './errors';
import { help } from './help';
import { home } from './home';
import { inbox } from './inbox';
import { move } from './move';
import { payment } from './payment';
import { plans } from './plans';
import { profile } from './profile';
import { quote } from './quote';
import { receipt } from './receipt';
import { requests } from './requests';
import { sessions } from './sessions';
import { statement } from './statement';
import { states } from './states';
import { subAccounts } from './subAccounts';
import { titles } from './titles';
import { transaction } from './transaction';
import { welcome } from './welcome';

export const en = {
  activity,
  bills,
  card,
  common,
  convert,
  currencies,
  dates,
  enrollment,
  errors,
  help,
  home,
  inbox,
  move,
  payment,
  plans,
  profile,
  quote,
  receipt,
  requests,
  sessions,
  statement,
  states,
  subAccounts,
  titles,
  transaction,
  welcome,
};
