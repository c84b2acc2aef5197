// Every screen but Welcome and Home, under its route's name. On the web they are a second script, fetched after Home.
export { ActivityScreen as Activity } from '../screens/activity/ActivityScreen';
export { BillsScreen as Bills } from '../screens/bills/BillsScreen';
export { PayBillScreen as PayBill } from '../screens/bills/PayBillScreen';
export { PayeeScreen as Payee } from '../screens/bills/PayeeScreen';
export { CardScreen as Card } from '../screens/card/CardScreen';
export { ConvertScreen as Convert } from '../screens/convert/ConvertScreen';
export { EnrollmentScreen as ChangeEmployer } from '../screens/enrollment/EnrollmentScreen';
export { InboxScreen as Inbox } from '../screens/inbox/InboxScreen';
export { MexicoScreen as Mexico } from '../screens/move/MexicoScreen';
export { MoveScreen as Move } from '../screens/move/MoveScreen';
export { RequestScreen as Request } from '../screens/move/RequestScreen';
export { SendScreen as Send } from '../screens/move/SendScreen';
export { ProfileScreen as Profile } from '../screens/profile/ProfileScreen';
export { ReceiptScreen as Receipt } from '../screens/receipt/ReceiptScreen';
export { SubAccountScreen as SubAccount } from '../screens/subAccounts/SubAccountScreen';
export { SubAccountsScreen as SubAccounts } from '../screens/subAccounts/SubAccountsScreen';
