/** Restates the Highway Code and section 170 of the Road Traffic Act 1988. */
export const safetyStrings = {
  titles: { breakdown: 'Get safe', accident: 'After an accident' },
  roadType: 'Where have you stopped?',
  roadTypes: { motorway: 'Motorway', otherRoad: 'Other road' },
  continue: { breakdown: "I'm safe, find recovery", accident: "I'm safe, record it" },
  motorway: {
    warningTitle: "In a live lane, or can't get out?",
    warning: 'Keep your seat belt on, put your hazard lights on and call 999.',
    steps: [
      {
        title: 'Move left',
        detail: 'Leave at the next exit, or pull into an emergency area or onto the hard shoulder.',
      },
      { title: 'Hazard lights on', detail: "Add your sidelights if it's dark or foggy." },
      { title: 'Get out away from traffic', detail: 'Use the doors on the left. Passengers too.' },
      { title: 'Wait behind the barrier', detail: 'Keep well clear of the car and the road.' },
      { title: "Don't try a repair", detail: 'Never put a warning triangle on a motorway.' },
    ],
  },
  otherRoad: {
    warningTitle: 'Stopped somewhere dangerous?',
    warning: 'If you or other road users are at risk, call 999.',
    steps: [
      { title: 'Pull over', detail: 'Get off the road if you can, and away from bends.' },
      { title: 'Hazard lights on', detail: "Add your sidelights if it's dark or foggy." },
      { title: 'Get out away from traffic', detail: "Only if it's safe. Passengers too." },
      { title: 'Wait clear of the road', detail: 'Never stand between your car and oncoming traffic.' },
    ],
  },
  accident: {
    warningTitle: 'Anyone hurt, in danger, or the road blocked?',
    warning: 'Call 999 now.',
    steps: [
      { title: 'Stop', detail: 'However minor it seems. Engine off, hazard lights on.' },
      {
        title: 'Get clear of traffic',
        detail: 'On a motorway, wait behind the barrier. In a live lane, stay belted and call 999.',
      },
      {
        title: 'Give your details',
        detail:
          "Your name and address, the owner's, and the registration, to anyone with good reason to ask.",
      },
      {
        title: "Didn't give them?",
        detail: 'Report the accident to the police as soon as you can, and within 24 hours.',
      },
      {
        title: 'If someone is injured',
        detail:
          "Show your insurance certificate too. If you can't, report the accident within 24 hours and show the police your certificate within 7 days.",
      },
    ],
  },
  nationalHighways: 'National Highways',
  nationalHighwaysHint: "For England's motorways. Not a recovery service.",
};
