import { email, pasted, text } from '@wallet/core/contract';
import { MAX_LENGTH } from '@wallet/core/limits';
import { moneyText, USD } from '@wallet/core/money';
import {
  appointAdministrator,
  dismissAdministrator,
  listEmployers,
  recordFunding,
  reverseFunding,
  setContract,
  signEmployer,
} from '@wallet/server/operator';
import { withDatabase } from '../database';
import { type ChangeOptions, makeChange, printRecords, typed } from '../desk';
import { typedAmount } from '../typedAmount';

type FundingOptions = ChangeOptions & { reference: string };

const employerCode = pasted(MAX_LENGTH.employerCode)
  .toUpperCase()
  .regex(/^[A-Z\d][A-Z\d-]*$/, 'Must be letters, digits and dashes');
const codeOf = (given: string): string => typed('code', employerCode, given);

const referenceOf = ({ reference }: FundingOptions): string => typed('--reference', text(200), reference);

export async function list(): Promise<void> {
  const records = (await withDatabase(listEmployers)).map((employer) => ({
    Employer: `${employer.code} (${employer.name})`,
    Contract: employer.contractActive ? 'active' : 'ended',
    Funding: moneyText(employer.fundingMinor, USD),
    Administrators: employer.administrators.join(', ') || 'none',
  }));
  printRecords(records, 'No employers yet. Add one with `payroll-wallet employer add`.');
}

export function add(
  code: string,
  name: string,
  options: ChangeOptions & { admin?: string[] },
): Promise<void> {
  const emails = typed('--admin', email.array(), options.admin ?? []);
  return makeChange(options, (desk) =>
    signEmployer(desk, codeOf(code), typed('name', text(120), name), emails),
  );
}

export function addAdmin(code: string, address: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) =>
    appointAdministrator(desk, codeOf(code), typed('email', email, address)),
  );
}

export function removeAdmin(code: string, address: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) =>
    dismissAdministrator(desk, codeOf(code), typed('email', email, address)),
  );
}

export function fund(
  code: string,
  amount: string,
  options: FundingOptions,
  direction: 1n | -1n = 1n,
): Promise<void> {
  const amountMinor = direction * typedAmount('amount', amount, USD);
  return makeChange(options, (desk) => recordFunding(desk, codeOf(code), referenceOf(options), amountMinor));
}

export function unfund(code: string, options: FundingOptions): Promise<void> {
  return makeChange(options, (desk) => reverseFunding(desk, codeOf(code), referenceOf(options)));
}

export function contract(code: string, active: boolean, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => setContract(desk, codeOf(code), active));
}
