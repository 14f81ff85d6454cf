/** Invalidate it after any change from which the server recomputes reminders. */
export const upcomingRemindersKey = ['upcomingReminders'];
