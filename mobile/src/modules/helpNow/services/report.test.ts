import { buildIncident, buildIncidentPhoto } from '../../../../test/helpNow';
import { buildReportHtml } from './buildReportHtml';
import {
  buildContactMessage,
  describeLocation,
  describeNotification,
  describePhoto,
} from './describeIncident';

const MARKUP = '<img src=x>';
const LOCAL_MORNING = new Date(2027, 0, 8, 9, 5).toISOString();
const LOCAL_EVENING = new Date(2027, 0, 8, 18, 30).toISOString();

describe('buildReportHtml', () => {
  it.each([
    { notes: MARKUP },
    { otherDriverName: MARKUP },
    { witnesses: [{ name: MARKUP, phone: '' }] },
    { otherVehicle: { registration: 'A1', make: MARKUP, model: '', colour: '', year: 2020 } },
  ])('keeps markup as text in %j', (overrides) => {
    const html = buildReportHtml(buildIncident(overrides), [], new Date());

    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toContain(MARKUP);
  });

  it('omits the injury details after the answer is changed to no', () => {
    const incident = buildIncident({ hasInjuries: false, injuryDetails: 'Sore neck' });

    expect(buildReportHtml(incident, [], new Date())).not.toContain('Sore neck');
  });

  it.each([
    '8 Jan 2027, 09:05\nNot confirmed: the time this record was started',
    '52.00000 north, 1.00000 west\nNot confirmed: where this record was made',
  ])('labels an unconfirmed value as %j', (expected) => {
    const incident = buildIncident({ occurredAt: LOCAL_MORNING, lat: 52, lng: -1 });

    expect(buildReportHtml(incident, [], new Date())).toContain(expected);
  });

  it.each([{ isTimeConfirmed: true, isLocationConfirmed: true }, { kind: 'breakdown' }])(
    'states the time and location without a label for %j',
    (overrides) => {
      const incident = buildIncident({ lat: 52, lng: -1, ...overrides });

      expect(buildReportHtml(incident, [], new Date())).not.toContain('Not confirmed');
    },
  );

  it('marks the position of a photo that could not be read', () => {
    const html = buildReportHtml(buildIncident(), [{ ...buildIncidentPhoto(), dataUri: null }], new Date());

    expect(html).toContain('This photo was not available');
  });
});

it.each([
  [LOCAL_MORNING, 'Taken 8 Jan 2027, 09:05'],
  [null, 'Added at 8 Jan 2027, 18:30'],
])('describes a photo with takenAt=%s as "%s"', (takenAt, expected) => {
  expect(describePhoto(buildIncidentPhoto({ takenAt, addedAt: LOCAL_EVENING })).timestamp).toBe(expected);
});

it.each([
  [{ lat: 51.4551, lng: -0.9722 }, '51.45510 north, 0.97220 west'],
  [{ lat: 52.6, lng: 0 }, '52.60000 north, 0.00000 east'],
  [{ postcode: 'RG1 1AA' }, 'RG1 1AA'],
  [{}, null],
])('describes the location %j as %s', (overrides, expected) => {
  expect(describeLocation(buildIncident(overrides))).toBe(expected);
});

it.each([
  [{ notifiedAt: LOCAL_MORNING }, 'Text sent 8 Jan 2027, 09:05'],
  [{ composerOpenedAt: LOCAL_MORNING }, 'Message opened 8 Jan 2027, 09:05; sending not confirmed'],
  [{}, null],
])('describes the notification %j as %s', (overrides, expected) => {
  expect(describeNotification(buildIncident(overrides))).toBe(expected);
});

it('puts a typed postcode in the message without a map link', () => {
  expect(buildContactMessage(buildIncident({ kind: 'breakdown', postcode: 'RG1 1AA' }))).toBe(
    "My car has broken down.\nI'm at RG1 1AA\nCar: Red Ford Fiesta (2018), AB18 CDE",
  );
});

it('puts the accuracy of an approximate position in the message', () => {
  expect(buildContactMessage(buildIncident({ lat: 53, lng: -2, accuracyMetres: 3_000 }))).toContain(
    'Accurate to about 3,000 metres',
  );
});
