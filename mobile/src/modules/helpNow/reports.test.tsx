import { screen } from '@testing-library/react-native';

import { respondWithSubscription } from '../../../test/billing';
import { buildVehicle, NOW } from '../../../test/builders';
import { buildIncident, buildIncidentPhoto, INCIDENT_ID } from '../../../test/helpNow';
import { createHelpNowApp, openReport, UPLOAD_DELAY_MS } from '../../../test/incidentFlows';
import {
  advanceTimers,
  fillField,
  pressButton,
  pressControl,
  respondWithVehicles,
  setOnline,
} from '../../../test/renderApp';

describe('a report', () => {
  it('is amended after the trial has ended and the vehicle has been removed', async () => {
    const app = createHelpNowApp(buildIncident());
    respondWithVehicles(app.api, []);
    respondWithSubscription(app.api, { state: 'expired', trialEndsAt: NOW });
    await openReport(app);

    await pressButton('Edit Police');
    await fillField('Police reference', 'URN 412');
    await advanceTimers(UPLOAD_DELAY_MS);

    expect(app.api.getRequests(`PATCH /v1/incidents/${INCIDENT_ID}`).map(({ body }) => body)).toEqual([
      { policeReference: 'URN 412' },
    ]);
  });

  it('shows a corrected date and time', async () => {
    await openReport(createHelpNowApp(buildIncident()));

    await pressButton('Edit When and where');
    await fillField('Date', '06/01/2027');
    await fillField('Time (24-hour)', '0930');
    await pressButton('Done');

    expect(await screen.findAllByText('6 Jan 2027, 09:30')).toHaveLength(2);
  });

  it('keeps a postcode that was typed but not submitted', async () => {
    await openReport(createHelpNowApp(buildIncident()));
    await pressButton('Edit When and where');
    await fillField('Postcode', 'rg11aa');

    await pressButton('Done');

    expect(await screen.findByText('RG1 1AA')).toBeOnTheScreen();
  });

  it("takes the new vehicle's policy number when its vehicle is corrected", async () => {
    const app = createHelpNowApp(buildIncident());
    respondWithVehicles(app.api, [
      buildVehicle(),
      buildVehicle({ id: 'vehicle-2', make: 'Kia', insurancePolicyNo: 'NG-208' }),
    ]);
    await openReport(app);

    await pressButton('Edit My car and details');
    await pressButton(/Ford Fiesta/);
    await pressControl('radio', /^Kia/);

    expect(screen.getByLabelText('Your policy number')).toHaveDisplayValue('NG-208');
  });

  it('is shared as a PDF offline', async () => {
    const app = await openReport(createHelpNowApp(buildIncident()));
    await setOnline(app, false);

    await pressButton('Share as PDF');

    expect(app.services.shareSheet.sharedFiles).toMatchObject([{ name: 'Accident report 8 Jan 2027.pdf' }]);
  });

  it('asks before it is shared without a photo that cannot be downloaded', async () => {
    const app = await openReport(createHelpNowApp(buildIncident({ photos: [buildIncidentPhoto()] })));
    app.services.fileStore.canDownload = false;

    await pressButton('Share as PDF');

    expect(await screen.findByText("1 photo isn't on this phone")).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const app = await openReport(createHelpNowApp(buildIncident()));

    await pressButton('Delete report');
    await pressButton('Delete');

    await screen.findByText('No reports');
    expect(app.serverIncidents.size).toBe(0);
  });
});
