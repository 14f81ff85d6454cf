import type { PassportErrorCode } from '@tickover/contracts/passports';

export const passportStrings = {
  title: 'Car Passport',
  notOwned: {
    title: 'No Passport yet',
    message: 'A Car Passport puts every check, the MOT history and your records in one link for buyers.',
    action: 'Go to Checks',
  },
  status: {
    shared: 'Shared',
    sharedHint: 'Anyone with the link can see it',
    private: 'Private',
    privateHint: 'Only you can see it until you share it',
  },
  share: {
    title: 'Sharing',
    action: 'Share Passport',
    message: 'Here is the Car Passport for {{registration}}, with its checks, MOT and service history.',
    copy: 'Copy link',
    copyHint: 'For an advert or a message',
    copied: 'Link copied',
  },
  preview: { title: 'Preview', hint: 'Exactly what a buyer sees' },
  sell: { title: 'Sell this car', hint: 'List it in the Market' },
  pdf: {
    title: 'Passport PDF',
    hint: 'Save, print or send a copy',
    pending: 'Making the PDF…',
    fileName: 'Car Passport {{registration}}.pdf',
  },
  revoke: {
    action: 'Revoke link',
    hint: 'It stops working straight away',
    pending: 'Revoking…',
    title: 'Revoke this link?',
    message:
      "It stops working for everyone, including on your listing. Sharing again makes a new link. PDFs you've sent can't be taken back.",
    confirm: 'Revoke',
    done: 'Link revoked',
  },
  checks: {
    title: 'Checks',
    fetchingTitle: 'Fetching your checks',
    fetchingMessage: "Each one is added as it arrives. You don't need to wait here.",
  },
  records: {
    title: 'Your records',
    manage: 'Manage',
    manageLabel: 'Manage records',
    emptyTitle: 'Nothing to show buyers yet',
    emptyHint: 'Log services, repairs and tyres to add them here',
    count_one: 'Buyers see this record, marked as supplied by you.',
    count_other: 'Buyers see your latest {{count}} records, marked as supplied by you.',
  },
  privacy: {
    title: 'What stays private',
    message:
      "Buyers never see your email, notes or other text you've typed, what you paid, receipts, insurance, incidents or the full VIN.",
  },
  errors: {
    passport_not_owned: "This car doesn't have a Passport.",
  } satisfies Record<PassportErrorCode, string>,
};
