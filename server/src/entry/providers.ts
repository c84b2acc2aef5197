// The protocols that providers speak, and the clients for them.
export * from '../providers/connect';
export * from '../providers/protocol';
export * from '../providers/providerClient';
export * from '../providers/rateSourceKey';
export * from '../providers/signatures';
export * from '../providers/smtpMailer';
export * from '../providers/types';
