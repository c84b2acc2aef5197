import { plainWords } from './cells';

export type FileKind = 'roster' | 'payroll';

/** What a column can be read as, and what the pages call that. */
export const ROLE_NAMES = {
  employeeId: 'Employee ID',
  netPay: 'Net pay',
  dob: 'Date of birth',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  secondLastName: 'Second last name',
  email: 'E-mail',
  phone: 'Phone',
  state: 'State of residence',
  country: 'Country of residence',
  payDate: 'Pay date',
  currency: 'Currency',
  status: 'Status',
  payMethod: 'Pay method',
} as const;

export type Role = keyof typeof ROLE_NAMES;

/** Each kind of file needs its `value` and an employee ID. A payroll may give names in place of IDs. */
export const ROLES: Record<FileKind, { value: Role; optional: Role[] }> = {
  roster: {
    value: 'dob',
    optional: [
      'name',
      'firstName',
      'lastName',
      'secondLastName',
      'email',
      'phone',
      'state',
      'country',
      'status',
    ],
  },
  payroll: {
    value: 'netPay',
    optional: [
      'name',
      'firstName',
      'lastName',
      'secondLastName',
      'payDate',
      'currency',
      'status',
      'payMethod',
    ],
  },
};

export function rolesOf(kind: FileKind): Role[] {
  return ['employeeId', ROLES[kind].value, ...ROLES[kind].optional];
}

/** Spanish words and abbreviations, as the English word that the headings below use. */
const SAME_WORDS: Record<string, string> = {
  employee: 'emp empl ee empleado empleada trabajador trab colaborador',
  number: 'no num nbr nr nro numero n',
  id: 'identifier identificador identificacion',
  code: 'codigo cod clave cve',
  name: 'nombre nombres names',
  net: 'neto neta liquido',
  pay: 'pago pagar paid pagado payment payable',
  amount: 'amt importe monto cantidad',
  date: 'fecha dt fec',
  apellido: 'ap',
  birth: 'nacimiento nac',
  check: 'cheque chk',
  deposit: 'deposito depositar',
  email: 'correo mail',
  phone: 'telephone telefono tel',
  mobile: 'cell cellular celular movil',
  country: 'pais',
  home: 'residence residencia resident personal domicilio',
};
const WORD_FOR = new Map(
  Object.entries(SAME_WORDS).flatMap(([word, others]) =>
    others.split(' ').map((other) => [other, word] as const),
  ),
);
const FILLER =
  /\b(?:of|the|to|de|del|a|al|en|in|s|usd|us|dollars|dolares|required|optional|current|curr|this|period|periodo|actual|electronico|mm|dd|yy|yyyy|aaaa)\b/g;

/** A heading's words in one order and one language: "Núm. de empleado" and "EmployeeNo" give the same key. */
function headingKey(heading: string): string {
  const spaced = heading
    .replace(/\((?:pay statements?|last\b[^)]*\bfirst\b[^)]*)\)/i, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/#|\bn[º°]/gi, ' number ')
    .replace(/\be-mail/gi, 'email')
    .replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1');
  const words = plainWords(spaced).replace(FILLER, '').split(' ').filter(Boolean);
  return [...new Set(words.map((word) => WORD_FOR.get(word) ?? word))].sort().join(' ');
}

/** Headings in ranks, the surest first. Two columns of the same rank are for the administrator to choose between. */
const HEADINGS: Record<Role, string[]> = {
  employeeId: [
    `employee id, employee number, employee code, employee id number, employeeid, empid, empno, employeenumber,
     worker id, worker number, associate id, associate number, file number, staff id, staff number, person number,
     personnel number, team member id, payroll id, numero de nomina, numero de personal`,
    'id, id number, code, payroll number, badge, badge number, badge id, clock number, ficha, legajo, matricula',
    'position id, gusto employee id',
  ],
  netPay: [
    `net pay, net, netpay, net amount, net pay amount, total net, total net pay, net wages, net salary, net earnings,
     net check, net check amount, take home, take home pay, take home amount, sueldo neto, salario neto,
     neto a recibir, liquido a percibir, liquido a recibir, neto del recibo, percepcion neta, employee net pay,
     sum of net pay`,
    `check amount, deposit, deposit amount, direct deposit, direct deposit amount, net deposit, total a pagar,
     total a depositar`,
    'amount, pay amount',
  ],
  dob: [
    `date of birth, dob, birthdate, dateofbirth, birthday, birth, born, employee date of birth, employee dob,
     f nacimiento, fechanacimiento`,
  ],
  name: [
    `name, full name, employee name, employee full name, payroll name, legal name, worker name, associate name,
     nombre completo, nombre y apellidos, last name first name`,
    'employee, worker, associate',
  ],
  firstName: [
    'first name, first, firstname, given name, legal first name, employee first name, payroll first name',
  ],
  lastName: [
    `last name, last, lastname, surname, family name, legal last name, employee last name, payroll last name,
     apellido, apellidos, apellido paterno, primer apellido, paterno`,
  ],
  secondLastName: ['apellido materno, segundo apellido, materno, second last name'],
  email: [
    'personal email, personal email address, personal contact personal email, email primary home',
    'email, email address, employee email, primary email, main email',
    'work email, work email address, work contact work email',
  ],
  phone: [
    'mobile, mobile phone, mobile number, mobile phone number, cellphone, personal mobile, personal contact personal mobile',
    'phone, phone number, employee phone, primary phone, main phone, home phone',
  ],
  state: [
    'home state, home address state, lived in state, primary address state territory code, estado de residencia',
    'state, state code, state province, address state',
  ],
  country: ['home country, home address country, primary address country code', 'country, country code'],
  payDate: ['pay date, check date, payday, pay day, deposit date'],
  currency: ['currency, currency code, pay currency, moneda, divisa'],
  status: [
    `status, employee status, employment status, position status, worker status, check status, pay status, estatus,
     estatus empleado, estado empleado`,
  ],
  payMethod: [
    `pay method, method, payout method, disbursement method, delivery method, deposit method, forma de pago,
     metodo de pago, medio de pago`,
    'payment, paid by, paid via, deposit type, disbursement type, payout type',
    'payment type, tipo de pago, check type',
  ],
};

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([role, ranks]) =>
    ranks.flatMap((headings, rank) =>
      headings.split(',').map((heading) => [headingKey(heading), { role: role as Role, rank }] as const),
    ),
  ),
);

/** The rank of "Amount", which says nothing of whether taxes were taken off. */
export const BARE_AMOUNT_RANK = HEADINGS.netPay.length - 1;

export function meaningOf(heading: string): { role: Role; rank: number } | undefined {
  // "Total a pagar" is net pay, but English reports use the same words for gross.
  return /^total[\W_]*pa(?:y|id)\b/i.test(heading) ? undefined : MEANINGS.get(headingKey(heading));
}

const TO_DATE = /\b(?:[yqm] ?t ?d|(?:year|quarter|month) to date|acum|acumulados?|cumulative|annual|anual)\b/;
const EARLIER = /\b(?:prior|previous|anterior)\b/;
const GROSS = /\b(?:gross|brut[oa]|percepciones)\b/;
const OTHER_CURRENCY = /\b(?:mxn|pesos|eur|euros|cad|gbp|cents|centavos)\b/;

/** Why a column under this heading is never the amount to pay, if it is not. */
export function whyNotNetPay(heading: string): string | undefined {
  const words = plainWords(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  if (TO_DATE.test(words)) return 'a running total';
  if (EARLIER.test(words)) return "an earlier period's pay";
  if (GROSS.test(words)) return 'gross pay';
  return OTHER_CURRENCY.test(words) || /[€£]/.test(heading) ? 'not in US dollars' : undefined;
}

/** Whether a heading only says which period its columns cover. */
export function isPeriodHeading(heading: string): boolean {
  const words = plainWords(heading);
  return /^(?:current|this|actual|periodo)\b/.test(words) || TO_DATE.test(words) || EARLIER.test(words);
}

export function isToDateHeading(heading: string): boolean {
  return TO_DATE.test(plainWords(heading));
}

/** Whether a heading belongs to a list of earnings or deductions, where an "Amount" is not net pay. */
export function isEarningsHeading(heading: string): boolean {
  return /\b(?:gross|brut[oa]|earnings?|hours|horas|rate|deductions?|tax|taxes|percepcion|percepciones|concepto)\b/.test(
    plainWords(heading),
  );
}
