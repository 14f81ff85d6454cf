import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { describeFaultCode, type FreezeFrame } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  CardHeader,
  DetailRow,
  DividedList,
  Header,
  HeroCard,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { useStartBooking } from '../../bookings/hooks/useStartBooking';
import { URGENCY_APPEARANCES, type FaultCodeParams } from '../components/FaultCodeRow';
import { isKnownPid, PID_DEFINITIONS } from '../obd/pids';
import { formatReading } from '../services/formatReading';

function FreezeFrameCard({ freezeFrame }: { freezeFrame: FreezeFrame }) {
  const { t } = useTranslation('diagnostics');
  if (freezeFrame.readings.length === 0) return null;
  return (
    <Card>
      <CardHeader icon="camera-outline" title={t('faultCode.freezeFrame')} />
      <DividedList>
        {freezeFrame.readings.map(
          ({ pid, value }) =>
            isKnownPid(pid) && (
              <DetailRow
                key={pid}
                label={t(`readings.${PID_DEFINITIONS[pid].name}`)}
                value={formatReading(pid, value)}
              />
            ),
        )}
      </DividedList>
    </Card>
  );
}

export function FaultCodeScreen({ route }: StaticScreenProps<FaultCodeParams>) {
  const { vehicleId, code, statuses, freezeFrame } = route.params;
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const fault = describeFaultCode(code);
  const mustStopDriving = fault.urgency === 'stop';

  const helpNowAction = {
    label: t('faultCode.helpNow'),
    onPress: () => navigation.navigate('MainTabs', { screen: 'HelpNow' }, { pop: true }),
  };
  const garageAction = {
    label: t('faultCode.findGarage'),
    onPress: () => startBooking(vehicleId, 'diagnostics'),
  };

  function openAsk() {
    const question = t('faultCode.question', { code });
    navigation.navigate('VehicleDetail', { vehicleId, tab: 'ask', question }, { pop: true });
  }

  return (
    <Screen>
      <Header title={t('faultCode.title')} />
      <ScrollContent>
        <HeroCard>
          <VStack gap="xs">
            <Text variant="value" color="onGradientAccent" selectable>
              {code}
            </Text>
            <Text role="heading" variant="title" color="onGradient">
              {fault.title}
            </Text>
            <Text color="onGradientSecondary">
              {t(fault.isManufacturerSpecific ? 'faultCode.manufacturerSpecific' : 'faultCode.generic')}
            </Text>
          </VStack>
        </HeroCard>
        <Notice {...URGENCY_APPEARANCES[fault.urgency]} title={fault.urgencyLabel} />
        <Card>
          <CardHeader icon="information-circle-outline" title={t('faultCode.meaning')} />
          <Text>{fault.meaning}</Text>
        </Card>
        <Card>
          <CardHeader icon="construct-outline" title={t('faultCode.nextStep')} />
          <Text>{fault.nextStep}</Text>
        </Card>
        <RowGroup>
          {statuses.map((status) => (
            <Row
              key={status}
              icon="hardware-chip-outline"
              tone="neutral"
              title={t(`faults.statuses.${status}`)}
              subtitle={t(`faults.statusHints.${status}`)}
            />
          ))}
          <Row icon="chatbubbles-outline" title={t('faultCode.ask')} onPress={openAsk} />
          {mustStopDriving && (
            <Row icon="construct-outline" title={garageAction.label} onPress={garageAction.onPress} />
          )}
        </RowGroup>
        {freezeFrame?.faultCode === code && <FreezeFrameCard freezeFrame={freezeFrame} />}
      </ScrollContent>
      <ActionBar>
        {mustStopDriving ? <Button variant="destructive" {...helpNowAction} /> : <Button {...garageAction} />}
      </ActionBar>
    </Screen>
  );
}
