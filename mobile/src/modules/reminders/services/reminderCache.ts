export const upcomingRemindersKey = ['upcomingReminders'];
