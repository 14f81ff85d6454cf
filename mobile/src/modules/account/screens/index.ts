import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens = { Settings: SettingsScreen, About: AboutScreen };
