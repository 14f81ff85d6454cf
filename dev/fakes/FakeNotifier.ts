import type { Notifier, ScheduledReminder } from '@tickover/mobile/src/services/device/notifier';
import type { PermissionStatus } from '@tickover/mobile/src/services/device/permission';

export class FakeNotifier implements Notifier {
  permissionStatus: PermissionStatus = 'undetermined';
  /** The status that the system prompt sets. The prompt appears only while the status is `undetermined`. */
  promptResult: PermissionStatus = 'granted';
  scheduledReminders: ScheduledReminder[] = [];
  private readonly openListeners = new Set<(vehicleId: string) => void>();
  private launchVehicleId: string | null = null;

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async registerDevice(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  }

  async scheduleReminder({ id, vehicleId, sendAt, title, body }: ScheduledReminder): Promise<void> {
    const otherReminders = this.scheduledReminders.filter((reminder) => reminder.id !== id);
    this.scheduledReminders = [...otherReminders, { id, vehicleId, sendAt, title, body }];
  }

  async cancelReminder(reminderId: string): Promise<void> {
    this.scheduledReminders = this.scheduledReminders.filter((reminder) => reminder.id !== reminderId);
  }

  async listScheduledReminders(): Promise<ScheduledReminder[]> {
    return [...this.scheduledReminders];
  }

  addOpenListener(listener: (vehicleId: string) => void): () => void {
    this.openListeners.add(listener);
    if (this.launchVehicleId !== null) listener(this.launchVehicleId);
    this.launchVehicleId = null;
    return () => this.openListeners.delete(listener);
  }

  /** With no listener, simulates a tap that launches the app: the next listener receives it. */
  tapNotification(vehicleId: string): void {
    if (this.openListeners.size === 0) this.launchVehicleId = vehicleId;
    for (const listener of this.openListeners) listener(vehicleId);
  }
}
