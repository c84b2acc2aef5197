export const subAccounts = {};
