import type { PostcodeErrorCode } from '@tickover/contracts/postcodes';

export const postcodeStrings = {
  form: {
    label: 'Postcode',
    hint: 'All of it, or just the first part, like RG1',
    submit: 'Use this postcode',
    approximate: 'Distances are approximate, from the middle of {{district}}.',
  },
  location: {
    title: 'Where to search',
    none: 'Set location',
    device: 'Near me',
    outdated: 'Last location',
    change: 'Change location: {{name}}',
    useDevice: 'Use my location',
  },
  failures: {
    denied: 'Location is off for Tickover. Enter a postcode instead.',
    timeout: "We couldn't find you in time. Try again, or enter a postcode.",
    unavailable: "This phone's location isn't available. Enter a postcode instead.",
  },
  distance: {
    exact: '{{miles}} miles',
    approximate: 'About {{distance}}',
  },
  errors: {
    postcode_not_found: "We can't find that postcode. Check it and try again.",
  } satisfies Record<PostcodeErrorCode, string>,
};
