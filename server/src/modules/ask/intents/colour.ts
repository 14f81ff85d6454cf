import { LINKS } from '../answers/links';
import type { Intent } from '../intent';

export const colourIntent: Intent = {
  name: 'colour',
  keywords: 'colour, blue, red',
  examples: [
    'what colour is it',
    'colour',
    'what colour is my car registered as',
    'what is the official colour',
    'what colour does dvla have it down as',
    'what colour is on the logbook',
    'what shade is the paint',
    'is it blue',
    'is it black or grey',
    'is it red',
    'what colour is it listed as',
    'recorded colour',
    'is it registered as silver',
    'what colour does it say on the v5',
    'what color is the car down as',
    'whats it down as colour wise',
    'what does the dvla say the colour is',
    'whats its colour on record',
    'what colour did it leave the factory',
    'what is the body colour',
    'is it down as red',
    'what colour do i put on the form',
    'what colour is it according to the dvla',
    'is it classed as blue or grey',
    'is it registered as red',
    'what colour would you call it',
  ],
  composeAnswer({ vehicle: { colour } }) {
    if (colour === '') {
      return {
        text: 'The register holds no colour for this car.',
        fieldsUsed: ['colour'],
        links: [{ target: 'editVehicle', label: 'Add the colour' }],
      };
    }
    return {
      text: `It is recorded as ${colour.toLowerCase()}.`,
      fieldsUsed: ['colour'],
      links: [LINKS.overview],
    };
  },
};
