export const uploadStrings = {
  states: { waiting: 'Waiting', rejected: 'Not uploaded' },
  notice: {
    waitingTitle_one: '1 change waiting to upload',
    waitingTitle_other: '{{count}} changes waiting to upload',
    waitingMessage: "Saved on this phone. We'll keep trying while Tickover is open.",
    rejectedTitle_one: "1 change couldn't be uploaded",
    rejectedTitle_other: "{{count}} changes couldn't be uploaded",
    rejectedMessage: 'Still on this phone, for you to fix or discard.',
    action: 'See uploads',
  },
  screen: {
    title: 'Uploads',
    offline: "You're offline. Everything here is saved on this phone.",
    emptyTitle: 'All uploaded',
    emptyMessage: "Everything you've added is saved to your account.",
  },
  card: {
    waitingToUpload: 'Waiting to upload',
    waitingToDelete: 'Waiting to be deleted from your account',
    fix: 'Fix',
    retry: 'Try again',
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardMessage: '“{{label}}” and any files waiting with it will be removed from this phone.',
  },
  signOut: {
    title_one: "1 change hasn't uploaded",
    title_other: "{{count}} changes haven't uploaded",
    message: "If you sign out now, anything that hasn't reached your account is lost for good.",
    action: 'Sign out anyway',
  },
};
