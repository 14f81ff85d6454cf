import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buyPlan } from '../../../test/billing';
import { buildVehicle } from '../../../test/builders';
import { pairAdapter, renderConnected, renderDiagnostics } from '../../../test/diagnostics';
import { advanceTimers, openVehicleTab, pressButton, restartApp } from '../../../test/renderApp';

const TWO_VEHICLES = [
  buildVehicle(),
  buildVehicle({ id: 'other', make: 'Kia', model: 'Niro', registration: 'EV22TKO' }),
];

describe('the upgrade prompt', () => {
  it('says that the adapter is sold separately', async () => {
    await renderDiagnostics({ plan: 'plus' });

    expect(await screen.findByText('Adapter sold separately')).toBeOnTheScreen();
  });

  it('warns the owner of an electric vehicle', async () => {
    await renderDiagnostics({ plan: 'plus', vehicles: [buildVehicle({ fuelType: 'electric' })] });

    expect(await screen.findByText('May not work with this car')).toBeOnTheScreen();
  });

  it('starts pairing after an upgrade to Premium', async () => {
    const { api } = await renderDiagnostics({ plan: 'plus' });

    await pressButton('See plans');
    await buyPlan(api, 'premium');

    expect(await screen.findByText('Looking for your adapter')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  it.each([
    ['off', 'Bluetooth is off'],
    ['denied', 'Open settings'],
  ])('explains bluetoothStatus=%s with "%s"', async (bluetoothStatus, expectedText) => {
    const { services } = await renderDiagnostics();
    services.obdTransport.bluetoothStatus = bluetoothStatus;

    await pressButton('Find my adapter');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a scan that finds no adapter', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.isInRange = false;

    await pressButton('Find my adapter');
    await advanceTimers(12_000);

    expect(screen.getByText('No adapter found')).toBeOnTheScreen();
  });

  it('mentions Location after an empty scan, on Android only', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.isInRange = false;

    await pressButton('Find my adapter');
    await advanceTimers(12_000);

    expect(screen.queryAllByText(/Location switched on/)).toHaveLength(
      Platform.select({ android: 1, ios: 0 }),
    );
  });

  it('finds an adapter on a second scan', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.isInRange = false;
    await pressButton('Find my adapter');
    await advanceTimers(12_000);
    adapter.isInRange = true;

    await pressButton('Search again');

    expect(await screen.findByText('OBDII Link')).toBeOnTheScreen();
  });

  it('asks for the ignition when the vehicle does not respond', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.vehicle.isIgnitionOn = false;

    await pairAdapter();

    expect(await screen.findByText('Switch the ignition on')).toBeOnTheScreen();
  });

  it('asks an owner of two vehicles to confirm before it connects', async () => {
    const { adapter } = await renderDiagnostics({ vehicles: TWO_VEHICLES });

    await pairAdapter();

    expect(await screen.findByText('Is it plugged into this car?')).toBeOnTheScreen();
    expect(adapter.isConnected).toBe(false);
  });

  it('asks an owner of two vehicles to confirm again after the connection is lost', async () => {
    const { adapter } = await renderDiagnostics({ vehicles: TWO_VEHICLES });
    await pairAdapter();
    await pressButton('Yes, connect');
    await advanceTimers(1_500);
    adapter.isInRange = false;
    await act(async () => adapter.dropLink());
    await advanceTimers(8_000);

    await pressButton('Try again');

    expect(await screen.findByText('Is it plugged into this car?')).toBeOnTheScreen();
  });

  it('connects to the remembered adapter after a restart', async () => {
    await restartApp(await renderConnected());
    await openVehicleTab('Diagnostics');

    await pressButton('Connect');

    expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  });
});
