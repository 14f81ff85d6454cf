export const reminderStrings = {
  prompt: {
    title: 'Get reminders on this phone?',
    message:
      "We'll notify you at 9am, in good time, before your MOT, tax or insurance runs out. No marketing.",
    confirm: 'Turn on reminders',
    decline: 'Not now',
  },
  permission: {
    undetermined: "This phone isn't set up for notifications yet.",
    denied: "Notifications for Tickover are turned off in your phone's settings.",
    allow: 'Allow notifications',
  },
  next: {
    title: 'Reminders',
    scheduled: 'Next on {{date}} · {{kind}}',
    unknown: 'Choose when we remind you',
    off: 'Reminders are turned off',
  },
  kinds: { mot: 'MOT', tax: 'Tax', insurance: 'Insurance', service: 'Service' },
};
