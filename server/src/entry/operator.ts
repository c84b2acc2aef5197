// What the operator's commands and the sample data do without a running server.
export * from '../features/audit/audit';
export * from '../features/cards/conflicts';
export * from '../features/cards/operator';
export * from '../features/employers/employers';
export * from '../features/employers/funding';
export * from '../features/employers/operator';
export * from '../features/fx/operator';
export * from '../features/fx/rateTable';
export * from '../features/fx/snapshots';
export * from '../features/operator/desk';
export * from '../features/payouts/operator';
export * from '../features/payroll/operator';
export * from '../features/users/operator';
export * from '../features/users/sharedAddresses';
