import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Incident } from '@tickover/contracts/helpNow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  CardHeader,
  DetailRow,
  DividedList,
  HeroCard,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { useVehicles } from '../../vehicles/hooks/useVehicles';
import { DeleteIncidentButton } from '../components/DeleteIncidentButton';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { InsurerRow } from '../components/InsurerRow';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { PhotoGrid } from '../components/PhotoGrid';
import { StackedReportRow } from '../components/StackedReportRow';
import { UnconfirmedDetailsNotice } from '../components/UnconfirmedDetailsNotice';
import { VehicleLine } from '../components/VehicleLine';
import { useIncident } from '../hooks/useIncidents';
import { useOtherVehicle } from '../hooks/useOtherVehicle';
import { useShareReport } from '../hooks/useShareReport';
import { STEP_ICONS } from '../services/accidentSteps';
import { describeOccurredAt } from '../services/describeIncident';
import { listReportSections, type ReportSection } from '../services/reportSections';

interface SectionCardProps {
  incidentId: string;
  name: ReportSection['name'];
  children: ReactNode;
}

function SectionCard({ incidentId, name, children }: SectionCardProps) {
  const { t } = useTranslation(['helpNow', 'common']);
  const navigation = useNavigation();
  const title = t(`report.sections.${name}`);

  return (
    <Card>
      {name === 'contacts' ? (
        <CardHeader icon="people-outline" title={title} />
      ) : (
        <CardHeader
          icon={STEP_ICONS[name]}
          title={title}
          action={{
            label: t('common:actions.edit'),
            accessibilityLabel: t('report.edit', { title }),
            onPress: () => navigation.navigate('AmendIncident', { incidentId, step: name }),
          }}
        />
      )}
      {children}
    </Card>
  );
}

function SectionRows({ name, rows }: ReportSection) {
  const SectionRow = name === 'location' ? StackedReportRow : DetailRow;
  return (
    <DividedList>
      {rows.map((row) => (
        <SectionRow key={row.label} {...row} />
      ))}
    </DividedList>
  );
}

function IncidentReport({ storedIncident }: { storedIncident: Incident }) {
  const { t } = useTranslation(['helpNow', 'common']);
  const shareReport = useShareReport();
  // This screen stays mounted under the editor, where it would look up each partly typed registration.
  const { vehicle: otherVehicle } = useOtherVehicle(storedIncident, useIsFocused());
  const incident = { ...storedIncident, otherVehicle };
  const garageVehicle = useVehicles().data?.find(({ id }) => id === incident.vehicleId);
  const notRecordedText = <Text color="textMuted">{t('common:notRecorded')}</Text>;

  return (
    <Screen>
      <HelpNowHeader title={t('report.title')} />
      <ScrollContent>
        <HeroCard>
          <VStack>
            <Text role="heading" variant="title" color="onGradient">
              {t(`kinds.${incident.kind}`)}
            </Text>
            <Text color="onGradientSecondary">{describeOccurredAt(incident)}</Text>
          </VStack>
          {incident.vehicle && <VehicleLine vehicle={incident.vehicle} />}
        </HeroCard>
        <UnconfirmedDetailsNotice incident={incident} />
        <UploadsNotice entityId={incident.id} />
        {incident.kind === 'accident' && garageVehicle && (
          <RowGroup>
            <InsurerRow vehicle={garageVehicle} />
          </RowGroup>
        )}

        {incident.kind === 'accident' && (
          <SectionCard incidentId={incident.id} name="photos">
            {incident.photos.length > 0 ? <PhotoGrid photos={incident.photos} /> : notRecordedText}
          </SectionCard>
        )}
        {listReportSections(incident).map(({ name, rows }) => (
          <SectionCard key={name} incidentId={incident.id} name={name}>
            <SectionRows name={name} rows={rows} />
          </SectionCard>
        ))}
        <SectionCard incidentId={incident.id} name="notes">
          {incident.notes ? <Text selectable>{incident.notes}</Text> : notRecordedText}
        </SectionCard>
        <DeleteIncidentButton incident={incident} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('report.share')}
          icon="share-outline"
          isLoading={shareReport.isPending}
          onPress={() => shareReport.mutate(incident)}
        />
      </ActionBar>
    </Screen>
  );
}

export function IncidentReportScreen({ route }: StaticScreenProps<{ incidentId: string }>) {
  const incident = useIncident(route.params.incidentId);
  return incident ? <IncidentReport storedIncident={incident} /> : <MissingIncidentScreen />;
}
