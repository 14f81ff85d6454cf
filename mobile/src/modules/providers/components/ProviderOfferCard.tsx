import { formatPence } from '@tickover/contracts/common';
import {
  isPriceStale,
  SERVICE_TYPE_LABELS,
  type Connector,
  type FuelPrice,
  type GarageService,
  type Provider,
} from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DividedList, Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { formatTimeAgo } from '../../../utils/formatDuration';
import { formatEnergyPrice, formatServicePrice, PROVIDER_ICONS } from '../services/describeResults';
import { Price } from './Price';

function Note({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

function ServicesCard({ services }: { services: GarageService[] }) {
  const { t } = useTranslation('providers', { keyPrefix: 'detail' });
  return (
    <Card>
      <CardHeader icon={PROVIDER_ICONS.garage} title={t('services')} />
      <DividedList>
        {services.map(({ type, priceGbpPence }) => (
          <Row
            key={type}
            title={SERVICE_TYPE_LABELS[type]}
            trailing={
              priceGbpPence === null ? (
                <Note>{t('askForPrice')}</Note>
              ) : (
                <Price amount={formatServicePrice(priceGbpPence)} />
              )
            }
          />
        ))}
      </DividedList>
      {services.some(({ priceGbpPence }) => priceGbpPence !== null) && <Note>{t('servicesNote')}</Note>}
    </Card>
  );
}

function FuelPricesCard({ prices }: { prices: FuelPrice[] }) {
  const { t } = useTranslation('providers');
  const now = useNow();
  return (
    <Card>
      <CardHeader icon={PROVIDER_ICONS.fuel} title={t('detail.fuelPrices')} />
      {prices.length === 0 && <Text color="textMuted">{t('detail.noPrices')}</Text>}
      <DividedList>
        {prices.map((price) => {
          const isStale = isPriceStale(price, now);
          return (
            <Row
              key={price.grade}
              title={t(`fuelGrades.${price.grade}`)}
              subtitle={t(isStale ? 'detail.stale' : 'detail.updated', {
                age: formatTimeAgo(price.updatedAt, now),
              })}
              trailing={
                <Price amount={formatPence(price.pencePerLitre)} status={isStale ? 'stale' : undefined} />
              }
            />
          );
        })}
      </DividedList>
    </Card>
  );
}

function ConnectorsCard({ connectors }: { connectors: Connector[] }) {
  const { t } = useTranslation('providers');
  return (
    <Card>
      <CardHeader icon={PROVIDER_ICONS.charging} title={t('detail.connectors')} />
      <DividedList>
        {connectors.map(({ type, powerKw, count, pencePerKwh }) => (
          <Row
            key={[type, powerKw, pencePerKwh].join()}
            title={[t(`connectorTypes.${type}`), powerKw && t('detail.power', { powerKw })]
              .filter(Boolean)
              .join(' · ')}
            subtitle={t('detail.connectorCount', { count })}
            trailing={
              pencePerKwh === null ? (
                <Note>{t('detail.noPrice')}</Note>
              ) : (
                <Price amount={formatEnergyPrice(pencePerKwh)} caption={t('results.perKwh')} />
              )
            }
          />
        ))}
      </DividedList>
      <Note>{t('detail.connectorsNote')}</Note>
    </Card>
  );
}

/** What the provider sells, with prices. */
export function ProviderOfferCard({ provider }: { provider: Provider }) {
  if (provider.kind === 'fuel') return <FuelPricesCard prices={provider.fuelPrices} />;
  if (provider.kind === 'charging') return <ConnectorsCard connectors={provider.connectors} />;
  return <ServicesCard services={provider.services} />;
}
