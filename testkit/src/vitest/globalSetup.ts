export { providePostgres as default } from '../localPostgres';
