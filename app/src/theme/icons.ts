import type Feather from '@expo/vector-icons/Feather';
import type { BillCategory } from '@wallet/core/contract';

export type IconName = keyof typeof Feather.glyphMap;

export const BILL_ICONS: Record<BillCategory, IconName> = {
  gas: 'thermometer',
  electric: 'zap',
  water: 'droplet',
  cable: 'tv',
};
