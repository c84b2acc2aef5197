import type { es } from '../locales/es';

export const loadSpanish = async (): Promise<typeof es> => (await import('../locales/es')).es;
