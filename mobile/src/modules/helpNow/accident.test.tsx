import { act, screen } from '@testing-library/react-native';

import { buildPage, buildVehicle, NOW } from '../../../test/builders';
import { buildContact, buildIncident } from '../../../test/helpNow';
import {
  createHelpNowApp,
  openHelpNow,
  openReport,
  startFlow,
  UPLOAD_DELAY_MS,
} from '../../../test/incidentFlows';
import {
  advanceTimers,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

const HOME_POSITION = { lat: 52, lng: -1, accuracyMetres: 10 };

async function openChecklist(app = createHelpNowApp()) {
  await openHelpNow(app);
  await startFlow('Accident');
  return app;
}

describe('recording an accident', () => {
  it('uploads an offline accident whole and once after the app is killed', async () => {
    const app = createHelpNowApp();
    await openHelpNow(app);
    await setOnline(app, false);
    await startFlow('Accident');
    await pressButton('Photos');
    await pressButton('Take photos');
    await pressButton('Take photo');
    await pressButton('Done');
    await pressButton('Next');
    await fillField('Their registration', 'ab12 cde');

    screen.unmount();
    await renderApp(app);
    await setOnline(app, true);
    await advanceTimers(UPLOAD_DELAY_MS);

    expect(app.api.getRequests('POST /v1/incidents')).toHaveLength(1);
    expect([...app.serverIncidents.values()]).toMatchObject([
      {
        lat: 51.4551,
        policyNo: 'PX-4471902',
        otherRegistration: 'AB12CDE',
        photos: [{ subject: 'scene', takenAt: NOW }],
      },
    ]);
  });

  it('resumes at the same step after a restart', async () => {
    const app = await openChecklist();
    await pressButton('Other driver');
    await fillField('Their name', 'Alex Mor');

    await restartApp(app);
    await pressButton('Next: Other driver');

    expect(await screen.findByLabelText('Their name')).toHaveDisplayValue('Alex Mor');
  });

  it('starts a new accident a day after an unfinished one', async () => {
    const app = await openChecklist();
    app.services.clock.setNow('2027-01-09T12:00:00.000Z');
    await restartApp(app);

    await pressControl('tab', 'Help Now');
    await startFlow('Accident');

    expect(app.serverIncidents.size).toBe(2);
  });

  it('keeps a trailing space while the typed text is uploaded', async () => {
    await openChecklist();
    await pressButton('Other driver');

    await fillField('Their name', 'Alex ');
    await advanceTimers(UPLOAD_DELAY_MS);

    expect(screen.getByLabelText('Their name').props.value).toBe('Alex ');
  });

  it('adds library photos with their own capture times when the camera is denied', async () => {
    const app = await openChecklist();
    app.services.camera.promptResult = 'denied';
    app.services.photoPicker.libraryCaptureTimes = ['2027-01-08T11:40:00.000Z', null];
    await pressButton('Photos');
    await pressButton('Take photos');
    await screen.findByText('Camera access is off');

    await pressButton('Choose from library');
    await advanceTimers(UPLOAD_DELAY_MS);

    expect([...app.serverIncidents.values()]).toMatchObject([
      { photos: [{ takenAt: '2027-01-08T11:40:00.000Z' }, { takenAt: null }] },
    ]);
  });

  it('explains a camera that does not start', async () => {
    const app = await openChecklist();
    app.services.camera.canStart = false;
    await pressButton('Photos');

    await pressButton('Take photos');

    expect(await screen.findByText("The camera didn't start")).toBeOnTheScreen();
  });

  it('fills in the other vehicle when the connection returns', async () => {
    const app = await openChecklist();
    app.api.respond('GET /v1/vehicle-lookups/AB12CDE', buildVehicle({ make: 'Kia', model: 'Niro' }));
    await setOnline(app, false);
    await pressButton('Other vehicle');
    await fillField('Their registration', 'AB12CDE');
    await pressButton('Look it up');
    await screen.findByText('Registration saved');

    await setOnline(app, true);

    expect(await screen.findByText('Red Kia Niro (2018)')).toBeOnTheScreen();
  });
});

describe('notifying contacts', () => {
  it.each([
    ['sent', { notifiedAt: NOW, composerOpenedAt: null }],
    ['unknown', { notifiedAt: null, composerOpenedAt: NOW }],
    ['cancelled', { notifiedAt: null, composerOpenedAt: null }],
    ['unavailable', { notifiedAt: null, composerOpenedAt: null }],
  ])('records the composer result "%s" as %j', async (result, expectedFields) => {
    const app = await openChecklist();
    app.services.smsComposer.result = result;

    await pressButton(/^Notify contacts/);
    await pressButton('Open message');
    await advanceTimers(UPLOAD_DELAY_MS);

    expect([...app.serverIncidents.values()]).toMatchObject([expectedFields]);
  });

  it('addresses the message to the saved contacts, with the position', async () => {
    const app = createHelpNowApp();
    app.api.respond('GET /v1/emergency-contacts', buildPage([buildContact()]));
    await openChecklist(app);

    await pressButton(/^Notify contacts/);
    await pressButton('Open message');

    expect(app.services.smsComposer.messages).toEqual([
      { phoneNumbers: ['+447700900123'], text: expect.stringContaining('?q=51.45510,-0.97220') },
    ]);
  });

  it.each([
    ['Accident', { status: 'found', position: HOME_POSITION }, 0],
    ['Accident', { status: 'timeout' }, 1],
    ['Breakdown', { status: 'timeout' }, 1],
  ])('warns only of a message with no location: %s, %j', async (tileTitle, result, expectedCount) => {
    const app = createHelpNowApp();
    app.services.locator.result = result;
    await openHelpNow(app);
    await startFlow(tileTitle);

    await pressButton(/^Notify contacts/);

    await screen.findByText('Open message');
    expect(screen.queryAllByText("This message doesn't say where you are.")).toHaveLength(expectedCount);
  });
});

describe("an accident's location", () => {
  it('is not taken from the phone when recovery is opened hours later', async () => {
    const app = createHelpNowApp();
    app.services.locator.result = { status: 'timeout' };
    await openChecklist(app);
    app.services.locator.result = { status: 'found', position: HOME_POSITION };
    app.services.clock.setNow('2027-01-08T18:00:00.000Z');

    await pressButton(/^Car can't be driven/);
    await advanceTimers(UPLOAD_DELAY_MS);

    expect([...app.serverIncidents.values()]).toMatchObject([{ lat: null }]);
  });

  it('stays a typed postcode when the position that the checklist requested arrives later', async () => {
    const app = createHelpNowApp();
    let resolvePosition;
    app.services.locator.result = new Promise((resolve) => (resolvePosition = resolve));
    await openChecklist(app);
    await pressButton(/^When and where/);
    await fillField('Postcode', 'rg11aa');
    await pressButton('Use this postcode');

    await act(async () => resolvePosition({ status: 'found', position: HOME_POSITION }));
    await advanceTimers(UPLOAD_DELAY_MS);

    expect([...app.serverIncidents.values()]).toMatchObject([
      { postcode: 'RG1 1AA', lat: null, isLocationConfirmed: true },
    ]);
  });

  it('can be removed', async () => {
    const app = await openReport(createHelpNowApp(buildIncident(HOME_POSITION)));
    await pressButton('Edit When and where');

    await pressButton('Change location');
    await pressButton('Remove location');
    await advanceTimers(UPLOAD_DELAY_MS);

    expect([...app.serverIncidents.values()]).toMatchObject([{ lat: null, lng: null, accuracyMetres: null }]);
  });
});

describe("the phone's time and position", () => {
  it('are flagged in the report when their step was skipped', async () => {
    await openChecklist();

    await pressButton('Finish and see report');

    expect(await screen.findByText('Time and place not confirmed')).toBeOnTheScreen();
  });

  it('count as a recorded step after a confirmation', async () => {
    await openChecklist();
    await pressButton('When and where, Not confirmed yet');

    await pressButton('Confirm time and place');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'When and where, recorded' })).toBeOnTheScreen();
  });

  it.each([
    ['Time (24-hour)', '0001', 'Place not confirmed'],
    ['Date', '06/01/2027', 'Time and place not confirmed'],
  ])('are flagged, after %s is set to %s, as "%s"', async (label, text, expectedTitle) => {
    await openReport(createHelpNowApp(buildIncident(HOME_POSITION)));
    await pressButton('Check now');

    await fillField(label, text);
    await pressButton('Done');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('cannot be confirmed while the typed time is invalid', async () => {
    await openReport(createHelpNowApp(buildIncident()));
    await pressButton('Check now');

    await fillField('Time (24-hour)', '2500');

    expect(screen.getByRole('button', { name: 'Confirm time' })).toBeDisabled();
  });

  it('are not replaced by the valid prefix of an invalid time', async () => {
    const app = await openReport(createHelpNowApp(buildIncident()));
    await pressButton('Check now');

    await fillField('Time (24-hour)', '146');
    await fillField('Time (24-hour)', '1465');
    await advanceTimers(UPLOAD_DELAY_MS);

    expect([...app.serverIncidents.values()]).toMatchObject([{ occurredAt: NOW, isTimeConfirmed: false }]);
  });
});
