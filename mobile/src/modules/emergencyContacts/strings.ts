import type { EmergencyContactErrorCode } from '@tickover/contracts/emergencyContacts';

export const emergencyContactStrings = {
  title: 'Emergency contacts',
  count_zero: 'None yet',
  count_one: '1 person',
  count_other: '{{count}} people',
  add: 'Add a contact',
  list: {
    intro: 'Help Now can text these people your location. Nothing is sent until you confirm.',
    emptyTitle: 'Who should know?',
    emptyMessage: "Add the people you'd want to text after a breakdown or an accident.",
    call: 'Call {{name}}',
    edit: 'Edit {{name}}',
  },
  form: {
    editTitle: 'Edit contact',
    name: 'Name',
    phone: 'Phone number',
    phoneHint: 'A mobile is best, so that they can get a text.',
    relation: 'Relationship (optional)',
    relationPlaceholder: 'Partner, parent, friend',
    save: 'Save contact',
    saved: 'Contact saved',
    offline: "You're offline. Connect to save this contact.",
  },
  delete: {
    action: 'Delete contact',
    title: 'Delete {{name}}?',
    message: "Help Now won't offer to text them.",
    done: 'Contact deleted',
  },
  errors: {
    emergency_contact_limit_reached: 'Your list is full. Delete a contact to add another.',
  } satisfies Record<EmergencyContactErrorCode, string>,
};
