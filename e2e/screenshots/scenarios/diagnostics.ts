import type { Page } from 'playwright-core';

import type { Plan } from '@tickover/contracts/billing';
import type { PreviewServices } from '@tickover/dev/preview/createPreviewServices';

import { pressButton, waitForText } from '../../support/actions';
import { setPlan } from '../../support/billing';
import { openDiagnostics, pairAdapter } from '../../support/diagnostics';
import { configureFakes } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';
import { scrollToText } from '../scrollToText';

const FIND_BUTTON = 'Find my adapter';
const PAIRING_BUTTONS = [FIND_BUTTON, /^OBDII Link/];
const RECORDING_BUTTONS = [...PAIRING_BUTTONS, 'Read again', 'Stop and save'];
const DELETION_BUTTONS = [...RECORDING_BUTTONS, /^Recordings/, /Under 1 min/, 'Delete recording'];

interface TabScenarioOptions {
  /** Uses the sample recordings of owner@example.com, in place of a new user. */
  isOwner?: boolean;
  plan?: Plan;
  plateText?: string;
  configure?: (services: PreviewServices) => void;
  buttons?: (string | RegExp)[];
}

function buildScenario(
  name: string,
  expectedText: string | RegExp,
  options: TabScenarioOptions = {},
): Scenario {
  const { isOwner, plan = 'premium', plateText = 'AB18 CDE', configure, buttons = [] } = options;
  return {
    name,
    login: isOwner ? 'owner@example.com' : 'newUser',
    arrange: async ({ api, page }) => {
      if (configure) await configureFakes(page, configure);
      if (isOwner) return;
      await addVehicle(api, plateText);
      await setPlan(api, plan);
    },
    steps: async ({ page }) => {
      await openDiagnostics(page, plateText);
      for (const button of buttons) await pressButton(page, button);
      await scrollToText(page, expectedText);
    },
  };
}

function buildInterruptedScenario(
  name: string,
  expectedText: string | RegExp,
  interruptSession: (page: Page) => Promise<unknown>,
): Scenario {
  return {
    ...buildScenario(name, expectedText),
    steps: async ({ page }) => {
      await openDiagnostics(page);
      await pairAdapter(page);
      await waitForText(page, '2 fault codes');
      await interruptSession(page);
      await waitForText(page, expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  buildScenario('locked', 'Adapter sold separately', { plan: 'plus' }),
  buildScenario('locked-electric', 'May not work with this car', { plan: 'plus', plateText: 'EV22 TKO' }),
  buildScenario('first-use', 'Pair your adapter'),
  buildScenario('scanning', 'Likely adapters', { buttons: [FIND_BUTTON] }),
  buildScenario('scan-finished', 'Choose your adapter', { buttons: [FIND_BUTTON] }),
  buildScenario('nothing-found', 'No adapter found', {
    configure: ({ obdTransport }) => (obdTransport.adapter.isInRange = false),
    buttons: [FIND_BUTTON],
  }),
  buildScenario('bluetooth-off', 'Bluetooth is off', {
    configure: ({ obdTransport }) => (obdTransport.bluetoothStatus = 'off'),
    buttons: [FIND_BUTTON],
  }),
  buildScenario('bluetooth-denied', 'Open settings', {
    configure: ({ obdTransport }) => (obdTransport.bluetoothStatus = 'denied'),
    buttons: [FIND_BUTTON],
  }),
  buildScenario('bluetooth-unsupported', 'No Bluetooth LE', {
    configure: ({ obdTransport }) => (obdTransport.bluetoothStatus = 'unsupported'),
    buttons: [FIND_BUTTON],
  }),
  buildScenario('unreachable', "Couldn't connect", { buttons: [FIND_BUTTON, /^Studio Buds/] }),
  buildScenario('not-an-adapter', "That isn't an adapter", {
    configure: ({ obdTransport }) => obdTransport.adapter.scriptedResponses.set('ATZ', '?'),
    buttons: PAIRING_BUTTONS,
  }),
  buildScenario('confirm-vehicle', 'Is it plugged into this car?', {
    isOwner: true,
    buttons: PAIRING_BUTTONS,
  }),
  buildScenario('connecting', 'Keep the ignition on', {
    configure: ({ obdTransport }) => obdTransport.adapter.scriptedResponses.set('0100', null),
    buttons: PAIRING_BUTTONS,
  }),
  buildScenario('ignition-off', "the car isn't answering", {
    configure: ({ obdTransport }) => (obdTransport.adapter.vehicle.isIgnitionOn = false),
    buttons: PAIRING_BUTTONS,
  }),
  buildScenario('live', '2 fault codes', { isOwner: true, buttons: [...PAIRING_BUTTONS, 'Yes, connect'] }),
  buildScenario('more-readings', '62%', { buttons: [...PAIRING_BUTTONS, /^More readings/] }),
  buildScenario('monitors', 'Fuel vapour system', { buttons: [...PAIRING_BUTTONS, /^Emissions self-tests/] }),
  buildScenario('fault-code', 'What it means', { buttons: [...PAIRING_BUTTONS, /^P0301/] }),
  buildScenario('fault-code-stop', 'Open Help Now', {
    configure: ({ obdTransport }) => (obdTransport.adapter.vehicle.storedCodes = ['P0524']),
    buttons: [...PAIRING_BUTTONS, /^P0524/],
  }),
  buildScenario('fault-code-manufacturer', "The manufacturer's own code", {
    configure: ({ obdTransport }) => (obdTransport.adapter.vehicle.permanentCodes = ['P1632']),
    buttons: [...PAIRING_BUTTONS, /^P1632/],
  }),
  buildInterruptedScenario('overheating', 'The engine is overheating', (page) =>
    page.evaluate(() => {
      const { vehicle } = window.previewServices.obdTransport.adapter;
      vehicle.fixedState = { rpm: 780, speedKph: 0, coolantTemperatureC: 124, voltage: 12.6 };
    }),
  ),
  buildScenario('clear-codes', 'Clear fault codes?', { buttons: [...PAIRING_BUTTONS, 'Clear fault codes'] }),
  buildScenario('codes-cleared', 'No fault codes', {
    buttons: [...PAIRING_BUTTONS, 'Clear fault codes', 'Clear codes'],
  }),
  buildScenario('read-failed', "We couldn't read the codes", {
    configure: ({ obdTransport }) => obdTransport.adapter.scriptedResponses.set('03', 'BUFFER FULL'),
    buttons: PAIRING_BUTTONS,
  }),
  buildScenario('codes-incomplete', 'some may be missing', {
    configure: ({ obdTransport }) => obdTransport.adapter.scriptedResponses.set('0101', '7E80641018507E500'),
    buttons: PAIRING_BUTTONS,
  }),
  buildInterruptedScenario('stale', /no update/, (page) =>
    page.evaluate(() => (window.previewServices.obdTransport.adapter.vehicle.isIgnitionOn = false)),
  ),
  buildInterruptedScenario('reconnecting', 'Reconnecting', (page) =>
    page.evaluate(() => {
      const { adapter } = window.previewServices.obdTransport;
      adapter.scriptedResponses.set('0100', null);
      adapter.dropLink();
    }),
  ),
  buildInterruptedScenario('connection-lost', 'Connection lost', (page) =>
    page.evaluate(() => {
      const { adapter } = window.previewServices.obdTransport;
      adapter.isInRange = false;
      adapter.dropLink();
    }),
  ),
  buildScenario('saved', 'Ready to connect', {
    buttons: RECORDING_BUTTONS,
  }),
  buildScenario('trends', 'A steady fall', { isOwner: true }),
  buildScenario('recordings', '12 min', { isOwner: true, buttons: [/^Recordings/] }),
  buildScenario('recording', 'Engine speed, rpm', { isOwner: true, buttons: [/^Recordings/, /, 6 min/] }),
  buildScenario('recording-delete', 'Delete this recording?', { buttons: DELETION_BUTTONS }),
  buildScenario('recordings-empty', 'No recordings', { buttons: [...DELETION_BUTTONS, 'Delete'] }),
];
