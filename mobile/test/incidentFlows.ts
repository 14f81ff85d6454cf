import type { Incident, IncidentPatch, IncidentPhoto } from '@tickover/contracts/helpNow';
import { NATIONWIDE_RECOVERY_PROVIDERS } from '@tickover/contracts/providers';

import { getFakeId } from '../../dev/fakes/FakeIdGenerator';
import { buildPage, buildVehicle } from './builders';
import type { FakeApi } from './FakeApi';
import { buildIncident, buildIncidentPhoto, INCIDENT_ID } from './helpNow';
import { createTestApp, pressButton, pressControl, renderApp, type TestApp } from './renderApp';

/** Longer than the delay before a draft is queued. */
export const UPLOAD_DELAY_MS = 2_000;
export const COVER = { providerName: 'Roadside Club', phone: '0808 157 0500', membershipNo: 'RC 4471' };

const GENERATED_IDS = [1, 2, 3].map(getFakeId);
const NEARBY_PROVIDER = {
  id: 'nearby-1',
  name: 'Kennet Recovery',
  phone: '0118 496 0100',
  distanceMiles: 1.2,
};

/** Scripts the routes that change `incidents`, for `INCIDENT_ID` and for the first IDs that the app generates. */
function respondToIncidentRequests(api: FakeApi, incidents: Map<string, Incident>): void {
  api.respond('GET /v1/incidents', () => buildPage([...incidents.values()]));
  api.respond('POST /v1/incidents', ({ body }) => {
    const incident = buildIncident(body as Partial<Incident>);
    incidents.set(incident.id, incident);
  });

  for (const id of [INCIDENT_ID, ...GENERATED_IDS]) {
    api.respond(`PATCH /v1/incidents/${id}`, ({ body }) =>
      Object.assign(incidents.get(id) ?? {}, body as IncidentPatch),
    );
    api.respond(`DELETE /v1/incidents/${id}`, () => void incidents.delete(id));
    for (const fileId of GENERATED_IDS) {
      api.respond(`PUT /v1/incidents/${id}/photos/${fileId}`, ({ params }) => {
        incidents
          .get(id)
          ?.photos.push(buildIncidentPhoto({ ...(params as Partial<IncidentPhoto>), id: fileId }));
      });
    }
  }
}

/** `serverIncidents` holds what the scripted server has stored, by ID. */
export function createHelpNowApp(incident?: Incident) {
  const app = createTestApp({ vehicles: [buildVehicle()] });
  const serverIncidents = new Map(incident && [[incident.id, incident]]);
  respondToIncidentRequests(app.api, serverIncidents);
  app.api.respond('GET /v1/providers', buildPage([NEARBY_PROVIDER, ...NATIONWIDE_RECOVERY_PROVIDERS]));
  return { ...app, serverIncidents };
}

export async function openHelpNow(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressControl('tab', 'Help Now');
}

/** Opens the report of the accident that `app` was created with. */
export async function openReport<App extends TestApp>(app: App): Promise<App> {
  await openHelpNow(app);
  await pressButton(/^Incident reports/);
  await pressButton(/^Accident, \d/);
  return app;
}

export async function startFlow(tileTitle: 'Breakdown' | 'Accident'): Promise<void> {
  await pressButton(new RegExp(`^${tileTitle}, `));
  await pressButton(/^I'm safe/);
}
