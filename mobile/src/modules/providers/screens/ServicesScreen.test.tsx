import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPage, buildVehicle } from '../../../../test/builders';
import { buildProvider, createAppWithProvider, PROVIDER_ID } from '../../../../test/directory';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../../../../test/renderApp';

const ROW_NAME = /^Calder Motors, /;
const LEEDS = {
  postcode: 'LS1 4AP',
  district: 'LS1',
  town: 'Leeds',
  lat: 53.8,
  lng: -1.55,
  isApproximate: true,
};

async function openServices(app = createAppWithProvider()) {
  await renderApp(app);
  await pressControl('tab', 'Services');
  return app;
}

async function findLastSearch({ api }) {
  await screen.findByRole('button', { name: ROW_NAME });
  return api.getRequests('GET /v1/providers').at(-1).params;
}

describe('results', () => {
  it("searches around the phone's position, with no car in the garage", async () => {
    const app = await openServices();

    expect(await findLastSearch(app)).toMatchObject({ kind: 'garage', lat: 51.4551, lng: -0.9722 });
  });

  it('shows the list when no map is available', async () => {
    const app = createAppWithProvider();
    app.services.MapView = null;

    await openServices(app);

    expect(await screen.findByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  it('shows the list when the map throws', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const app = createAppWithProvider();
    app.services.MapView = () => {
      throw new Error('Map failed to render');
    };

    await openServices(app);

    expect(await screen.findByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  it("hides the map when the list's handle is pressed", async () => {
    await openServices();
    await screen.findByRole('button', { name: '£45, Calder Motors' });

    await pressButton('Hide the map');

    expect(screen.queryByRole('button', { name: '£45, Calder Motors' })).not.toBeOnTheScreen();
  });

  it('opens a provider when its selected pin is pressed', async () => {
    await openServices();

    await pressButton('£45, Calder Motors');
    await pressButton('£45, Calder Motors');

    expect(await screen.findByRole('heading', { name: 'Opening hours' })).toBeOnTheScreen();
  });

  it("searches for the selected car's fuel, cheapest first", async () => {
    const app = await openServices(
      createAppWithProvider(buildProvider(), [buildVehicle({ fuelType: 'diesel' })]),
    );

    await pressControl('radio', 'Fuel');

    expect(await findLastSearch(app)).toMatchObject({ kind: 'fuel', fuelGrade: 'diesel', sort: 'cheapest' });
  });

  it('filters charge points by connector and power', async () => {
    const app = await openServices();
    await pressControl('radio', 'Charging');

    await pressButton(/^Connector/);
    await pressControl('radio', 'CCS');
    await pressButton(/^Speed/);
    await pressControl('radio', '50 kW or more');

    expect(await findLastSearch(app)).toMatchObject({
      kind: 'charging',
      connectorType: 'ccs',
      minPowerKw: 50,
    });
  });

  it('offers a wider search when nothing is found', async () => {
    const app = createAppWithProvider();
    app.api.respond('GET /v1/providers', ({ params }) =>
      buildPage(params.radiusMiles === 50 ? [buildProvider()] : []),
    );
    await openServices(app);
    await pressControl('radio', 'Fuel');

    await pressButton('Widen the search');

    expect(await screen.findByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  it('says so when the server is unreachable', async () => {
    const app = createAppWithProvider();
    app.api.failWithNetworkError('GET /v1/providers');

    await openServices(app);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  function openServicesWithoutLocation() {
    const app = createAppWithProvider();
    app.services.locator.permissionStatus = 'denied';
    app.api.respond('GET /v1/postcodes/LS14AP', LEEDS);
    app.api.respondWithError('GET /v1/postcodes/ZZ9', 404, 'postcode_not_found');
    return openServices(app);
  }

  it('asks for a postcode', async () => {
    await openServicesWithoutLocation();

    await pressButton('Use my location');

    expect(
      await screen.findByText('Location is off for Tickover. Enter a postcode instead.'),
    ).toBeOnTheScreen();
  });

  it('names the town of a postcode as it is typed', async () => {
    await openServicesWithoutLocation();

    await fillField('Postcode', ' ls14ap');

    expect(await screen.findByText('Leeds')).toBeOnTheScreen();
  });

  it("marks distances from a district's centre as approximate", async () => {
    await openServicesWithoutLocation();

    await fillField('Postcode', 'LS1 4AP');
    await pressButton('Use this postcode');

    expect(await screen.findByText(/^About 1 mile/)).toBeOnTheScreen();
  });

  it('remembers the postcode after a restart', async () => {
    const app = await openServicesWithoutLocation();
    await fillField('Postcode', 'LS1 4AP');
    await pressButton('Use this postcode');

    await restartApp(app);
    await pressControl('tab', 'Services');

    expect(await screen.findByText('Leeds, LS1')).toBeOnTheScreen();
  });

  it.each([
    ['ZZ9', "We can't find that postcode. Check it and try again."],
    ['Leeds', 'Enter a UK postcode, like RG1 1AA'],
  ])('explains why "%s" cannot be used', async (text, expectedMessage) => {
    await openServicesWithoutLocation();

    await fillField('Postcode', text);
    await pressButton('Use this postcode');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('provider detail', () => {
  async function openProvider(app) {
    await openServices(app);
    await pressButton(ROW_NAME);
    return app;
  }

  it('shows the address before its own request completes', async () => {
    const app = createAppWithProvider();
    app.api.leavePending(`GET /v1/providers/${PROVIDER_ID}`);

    await openProvider(app);

    expect(await screen.findByText('1 Mill Lane, Reading, RG1 1AA')).toBeOnTheScreen();
  });

  it('offers Call for a garage with no booking address', async () => {
    const { services } = await openProvider(createAppWithProvider(buildProvider({ isBookable: false })));

    await pressButton('Call to book');

    expect(services.linkOpener.openedUrls).toEqual(['tel:01632960001']);
  });

  it.each([
    [false, '51.46,-0.96'],
    [true, 'Calder%20Motors%2C%201%20Mill%20Lane%2C%20Reading%2C%20RG1%201AA'],
  ])(
    "opens the phone's maps app when isPositionApproximate=%s",
    async (isPositionApproximate, destination) => {
      const { services } = await openProvider(
        createAppWithProvider(buildProvider({ isPositionApproximate })),
      );

      await pressControl('link', /^Directions/);

      const expectedUrl = Platform.select({
        ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
        android: `geo:0,0?q=${destination}`,
      });
      expect(services.linkOpener.openedUrls).toEqual([expectedUrl]);
    },
  );
});
