import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { themes } from '../../../constants/theme';
import { DeviceMapView } from './DeviceMapView';
import { DeviceWebView } from './DeviceWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const CENTRE = { lat: 51, lng: -1 };
const PIN = { id: 'pin-1', lat: 52, lng: 0, label: '132.7p', accessibilityLabel: 'Oxford Road Fuels' };
const animateToRegion = jest.fn();

function buildMap(props = {}) {
  return (
    <ThemeProvider theme={themes.dark}>
      <DeviceMapView centre={CENTRE} pins={[PIN]} {...props} />
    </ThemeProvider>
  );
}

function renderMap(props = {}) {
  render(buildMap(props), { createNodeMock: () => ({ animateToRegion }) });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
}

describe('MapView', () => {
  it("uses Google's map in the app's theme", () => {
    renderMap();

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      provider: 'google',
      userInterfaceStyle: 'dark',
    });
  });

  it('frames the centre and every pin', () => {
    renderMap();

    expect(animateToRegion).toHaveBeenCalledWith({
      latitude: 51.5,
      longitude: -0.5,
      latitudeDelta: 1.4,
      longitudeDelta: 1.4,
    });
  });

  it('does not move when a pin is selected', () => {
    renderMap();

    screen.rerender(buildMap({ selectedPinId: 'pin-1' }));

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('reports a pressed pin', () => {
    const onPinPress = jest.fn();
    renderMap({ onPinPress });

    fireEvent.press(screen.getByText('132.7p'));

    expect(onPinPress).toHaveBeenCalledWith('pin-1');
  });
});

describe('WebView', () => {
  it('runs no JavaScript', () => {
    render(<DeviceWebView source={{ html: '<p>Passport</p>' }} accessibilityLabel="Passport" />);

    expect(screen.getByLabelText('Passport')).toHaveProp('javaScriptEnabled', false);
  });

  it('gives HTML a base URL for its fragment links', () => {
    render(<DeviceWebView source={{ html: '<p>Passport</p>' }} accessibilityLabel="Passport" />);

    expect(screen.getByLabelText('Passport').props.source.baseUrl).toBe('https://tickover.invalid/');
  });
});
