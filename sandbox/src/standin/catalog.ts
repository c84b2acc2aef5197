import type { BillCategory, Biller } from '@wallet/core/contract';

interface Listing {
  name: string;
  category: BillCategory;
  /** The longest form of an account number, grouped as on the bill. */
  example: string;
  /** Where shorter numbers exist too. */
  minDigits?: number;
  fullAmountOnly?: true;
}

interface Market {
  country: string;
  currency: string;
  deliveryBusinessDays: number;
  listings: Listing[];
}

// Within a category the names are in alphabetical order, and the first always takes part payments.
const MARKETS: Market[] = [
  {
    country: 'US',
    currency: 'USD',
    deliveryBusinessDays: 1,
    listings: [
      { name: 'Nicor Gas', category: 'gas', example: '12-34-56-7890 1' },
      { name: 'Peoples Gas', category: 'gas', example: '0612345678-001' },
      { name: 'Ameren Illinois', category: 'electric', example: '12345-67890' },
      { name: 'ComEd', category: 'electric', example: '0123456789' },
      { name: 'Chicago Water', category: 'water', example: '123456-654321' },
      { name: 'Illinois American Water', category: 'water', example: '1025-210012345678' },
      { name: 'Astound', category: 'cable', example: '1001-1234567-01' },
      { name: 'Xfinity', category: 'cable', example: '8771 30 012 3456789' },
    ],
  },
  {
    country: 'MX',
    currency: 'MXN',
    deliveryBusinessDays: 1,
    listings: [
      { name: 'Ecogas', category: 'gas', example: '1234567' },
      { name: 'Naturgy México', category: 'gas', example: '12345678', fullAmountOnly: true },
      { name: 'CFE', category: 'electric', example: '1234 5678 9012' },
      { name: 'SACMEX', category: 'water', example: '2134 5678 9012 4471' },
      { name: 'SIAPA Guadalajara', category: 'water', example: '10234567', fullAmountOnly: true },
      { name: 'izzi', category: 'cable', example: '0123456789', minDigits: 8 },
      { name: 'Megacable', category: 'cable', example: '5012345678' },
    ],
  },
  {
    country: 'CA',
    currency: 'CAD',
    deliveryBusinessDays: 2,
    listings: [
      { name: 'Enbridge Gas', category: 'gas', example: '91 00 12 34567 8' },
      { name: 'Hydro One', category: 'electric', example: '2001 2345 6789' },
      { name: 'Toronto Hydro', category: 'electric', example: '1234567890' },
      { name: 'Toronto Water', category: 'water', example: '001234567' },
      { name: 'Rogers', category: 'cable', example: '234-567890123' },
    ],
  },
  {
    country: 'GB',
    currency: 'GBP',
    deliveryBusinessDays: 2,
    listings: [
      { name: 'British Gas', category: 'gas', example: '8500 1234 5678' },
      { name: 'EDF Energy', category: 'electric', example: '671 234 567 890' },
      { name: 'Thames Water', category: 'water', example: '9000 1234 5678' },
      { name: 'Sky', category: 'cable', example: '6212 3456 7890' },
      { name: 'Virgin Media', category: 'cable', example: '123456701', fullAmountOnly: true },
    ],
  },
  {
    country: 'ES',
    currency: 'EUR',
    deliveryBusinessDays: 2,
    listings: [
      { name: 'Naturgy', category: 'gas', example: '123456789' },
      { name: 'Endesa', category: 'electric', example: '1300 1234 5678' },
      { name: 'Iberdrola', category: 'electric', example: '512345678', fullAmountOnly: true },
      { name: 'Canal de Isabel II', category: 'water', example: '212345678' },
      { name: 'Movistar Plus', category: 'cable', example: '912345678' },
    ],
  },
];

function billerOf({ country, currency, deliveryBusinessDays }: Market, listing: Listing): Biller {
  const accountExample = listing.example.replace(/\D/g, '');
  const lengths = listing.minDigits ? `${listing.minDigits},${accountExample.length}` : accountExample.length;
  return {
    id: `${country} ${listing.name}`
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .replaceAll(' ', '-'),
    name: listing.name,
    country,
    category: listing.category,
    currency,
    accountPattern: `^\\d{${lengths}}$`,
    accountMask: listing.example.replace(/\d/g, '#'),
    accountExample,
    minMinor: 100,
    maxMinor: 2_000_000,
    partial: !listing.fullAmountOnly,
    deliveryBusinessDays,
    sample: true,
  };
}

export const CATALOG: Biller[] = MARKETS.flatMap((market) =>
  market.listings.map((listing) => billerOf(market, listing)),
);

export function billerWithId(billerId: string): Biller | undefined {
  return CATALOG.find(({ id }) => id === billerId);
}
