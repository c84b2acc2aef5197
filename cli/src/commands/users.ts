import { email, type KycStatus, regionCode, text } from '@wallet/core/contract';
import {
  changeEmail,
  changeKycStatus,
  changePhone,
  changeResidence,
  closeWallet,
  describeHolder,
  endSessions,
  findHolders,
  MOST_FOUND,
  residenceText,
  setHold,
  walletsSharingAddresses,
} from '@wallet/server/operator';
import { withDatabase } from '../database';
import { type ChangeOptions, makeChange, printRecords, typed } from '../desk';

export async function show(who: string): Promise<void> {
  const holder = await withDatabase((db, clock) => describeHolder(db, who, clock.now()));
  printRecords([
    {
      Id: holder.id,
      Name: holder.name ?? '',
      'E-mail': holder.email,
      Phone: holder.phone,
      Residence: residenceText(holder),
      Wallet: holder.walletStatus,
      KYC: holder.kycStatus,
      Employee: `${holder.employeeId} at ${holder.employerCode}`,
      Card: holder.card,
      Sessions: String(holder.sessions),
    },
  ]);
}

export async function listSharedAddresses(): Promise<void> {
  const wallets = await withDatabase(walletsSharingAddresses);
  printRecords(
    wallets.map(({ id, name, email, phone }) => ({
      Id: id,
      Name: name ?? '',
      'E-mail': email.replace(/[^ -~]/gu, (character) => `<U+${character.codePointAt(0)?.toString(16)}>`),
      Phone: phone ?? '',
    })),
    'No two wallets share an address.',
  );
}

export async function find(typedText: string): Promise<void> {
  const holders = await withDatabase((db) => findHolders(db, typed('text', text(200), typedText)));
  const records = holders.slice(0, MOST_FOUND).map((holder) => ({
    Id: holder.id,
    Name: holder.name ?? '',
    'E-mail': holder.email,
    Phone: holder.phone,
    Employee: `${holder.employeeId} at ${holder.employerCode}`,
    Wallet: holder.walletStatus,
  }));
  printRecords(records, 'Nobody was found.');
  if (holders.length > MOST_FOUND)
    console.error(`These are the first ${MOST_FOUND}. Give more to narrow them.`);
}

export function setEmail(who: string, address: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => changeEmail(desk, who, typed('email', email, address)));
}

export function setPhone(who: string, phone: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => changePhone(desk, who, phone));
}

export function setResidence(
  who: string,
  country: string,
  state: string | undefined,
  options: ChangeOptions,
): Promise<void> {
  return makeChange(options, (desk) =>
    changeResidence(
      desk,
      who,
      typed('country', regionCode, country),
      typed('state', regionCode.optional(), state),
    ),
  );
}

export function setKyc(who: string, status: KycStatus, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => changeKycStatus(desk, who, status));
}

export function signOut(who: string, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => endSessions(desk, who));
}

export function hold(who: string, held: boolean, options: ChangeOptions): Promise<void> {
  return makeChange(options, (desk) => setHold(desk, who, held));
}

export function close(who: string, options: ChangeOptions & { reference?: string }): Promise<void> {
  const reference = typed('--reference', text(200).optional(), options.reference);
  return makeChange(options, (desk) => closeWallet(desk, who, reference));
}
