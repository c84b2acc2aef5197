import { es } from '../locales/es';

/** English is always at hand. */
export const loadSpanish = (): Promise<typeof es> => Promise.resolve(es);
