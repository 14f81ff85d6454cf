import { formatPence, formatPounds, formatWholePounds } from '@tickover/contracts/common';
import {
  findFuelPrice,
  isCheapestPrice,
  isPriceStale,
  SERVICE_TYPE_LABELS,
  type NearbyProvider,
  type ProviderKind,
} from '@tickover/contracts/providers';

import type { IconName } from '../../../components/ui';
import { i18n } from '../../../i18n/i18n';
import { formatTimeAgo } from '../../../utils/formatDuration';
import { formatDistance } from '../../postcodes/services/formatDistance';
import type { ProviderFilters } from './providerFilters';

const t = i18n.getFixedT(null, 'providers', 'results');

export const PROVIDER_ICONS: Record<ProviderKind, IconName> = {
  garage: 'construct-outline',
  fuel: 'water-outline',
  charging: 'flash-outline',
  recovery: 'car-outline',
};

export interface PriceDisplay {
  amount: string;
  caption?: string;
  status?: 'cheapest' | 'stale';
}

interface Offer {
  detail?: string;
  price?: PriceDisplay;
}

/** What a row and a map pin show. */
export interface ProviderResult {
  provider: NearbyProvider;
  subtitle: string;
  price?: PriceDisplay;
}

interface SearchContext {
  filters: ProviderFilters;
  isOriginApproximate: boolean;
  now: Date;
}

/** `£45` or `£54.85` */
export function formatServicePrice(priceGbpPence: number): string {
  return priceGbpPence % 100 === 0 ? formatWholePounds(priceGbpPence) : formatPounds(priceGbpPence);
}

/** `56p` or `56.5p` */
export function formatEnergyPrice(pencePerKwh: number): string {
  return `${pencePerKwh}p`;
}

function describeGarage(garage: NearbyProvider, { serviceType = 'mot' }: ProviderFilters): Offer {
  const priceGbpPence = garage.services.find(({ type }) => type === serviceType)?.priceGbpPence ?? null;
  const detail = t(garage.isBookable ? 'bookable' : 'callToBook');
  if (priceGbpPence === null) return { detail };
  return {
    detail,
    price: { amount: formatServicePrice(priceGbpPence), caption: SERVICE_TYPE_LABELS[serviceType] },
  };
}

/** Describes the most powerful connector of the chosen type, so that the power and the price belong together. */
function describeChargePoint({ connectors }: NearbyProvider, { connectorType }: ProviderFilters): Offer {
  const [connector] = connectors
    .filter(({ type }) => !connectorType || type === connectorType)
    .sort((first, second) => (second.powerKw ?? 0) - (first.powerKw ?? 0));
  const { powerKw = null, pencePerKwh = null } = connector ?? {};
  return {
    detail: powerKw === null ? undefined : t('maxPower', { powerKw }),
    price:
      pencePerKwh === null ? undefined : { amount: formatEnergyPrice(pencePerKwh), caption: t('perKwh') },
  };
}

function describeForecourts(
  forecourts: NearbyProvider[],
  { fuelGrade = 'e10' }: ProviderFilters,
  now: Date,
): Offer[] {
  const prices = forecourts.map((forecourt) => findFuelPrice(forecourt, fuelGrade));
  const reportedPrices = prices.filter((price) => price !== undefined);

  return prices.map((price) => {
    if (!price) return {};
    const detail = t('priceAge', { age: formatTimeAgo(price.updatedAt, now) });
    const amount = formatPence(price.pencePerLitre);

    if (isPriceStale(price, now))
      return { detail, price: { amount, caption: t('oldPrice'), status: 'stale' } };
    if (!isCheapestPrice(price, reportedPrices, now)) return { detail, price: { amount } };
    return { detail, price: { amount, caption: t('cheapest'), status: 'cheapest' } };
  });
}

function describeOffers(providers: NearbyProvider[], { filters, now }: SearchContext): Offer[] {
  switch (filters.kind) {
    case 'garage':
      return providers.map((garage) => describeGarage(garage, filters));
    case 'charging':
      return providers.map((chargePoint) => describeChargePoint(chargePoint, filters));
    case 'fuel':
      return describeForecourts(providers, filters, now);
  }
}

export function describeResults(providers: NearbyProvider[], context: SearchContext): ProviderResult[] {
  const offers = describeOffers(providers, context);
  return providers.map((provider, index) => {
    const { detail, price } = offers[index] ?? {};
    const isApproximate = context.isOriginApproximate || provider.isPositionApproximate;
    const parts = [
      formatDistance(provider.distanceMiles, isApproximate),
      detail,
      provider.isOpenNow === false && t('closed'),
    ];
    return { provider, subtitle: parts.filter(Boolean).join(' · '), price };
  });
}
