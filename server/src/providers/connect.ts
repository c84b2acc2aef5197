import { cardIssuer } from './cardIssuer';
import { billerNetwork, partnerWallet } from './payoutNetworks';
import { ProviderClient } from './providerClient';
import { rateSource } from './rateSource';
import type { Providers, ProviderSettings } from './types';

export function connectProviders(settings: ProviderSettings): Providers {
  const clients = {
    rates: new ProviderClient('Rate source', settings.rates),
    billers: new ProviderClient('Biller network', settings.billers),
    partner: new ProviderClient('Partner wallet', settings.partner),
    issuer: new ProviderClient('Card issuer', settings.issuer),
  };
  return {
    rates: rateSource(clients.rates),
    billers: billerNetwork(clients.billers),
    partner: partnerWallet(clients.partner),
    issuer: cardIssuer(clients.issuer),
    async close() {
      await Promise.all(Object.values(clients).map((client) => client.close()));
    },
  };
}
