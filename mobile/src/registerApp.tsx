import { registerRootComponent } from 'expo';

import { App } from './App';
import { refreshRemindersInBackground } from './modules/reminders/services/refreshRemindersInBackground';
import { defineReminderRefreshTask } from './services/device/adapters/reminderRefreshTask';
import type { Services } from './services/services';

/** Registers the background task and the root component. A native entry point calls it at module scope. */
export function registerApp(services: Services, Root = App): void {
  defineReminderRefreshTask(() => refreshRemindersInBackground(services));
  registerRootComponent(() => <Root services={services} />);
}
