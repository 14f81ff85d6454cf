import type { FaultCodeGroup } from './faultCodeGroup';

export const TRANSMISSION_FAULTS: FaultCodeGroup[] = [
  {
    titleByCode: {
      P0700: 'Gearbox control fault',
      P0701: 'Gearbox control out of range',
      P0702: 'Gearbox control electrical fault',
    },
    meaning: 'The gearbox computer has found a fault and may hold one gear to protect itself.',
    urgency: 'urgent',
    nextStep: "Ask a garage to read the gearbox's own codes, which give the detail.",
  },
  {
    titleByCode: {
      P0705: 'Gear selector sensor circuit fault',
      P0706: 'Gear selector sensor out of range',
    },
    meaning: "The car can't be sure which gear you have selected, and may not start in Park.",
    urgency: 'urgent',
    nextStep: 'Always use the parking brake, and have the selector switch tested.',
  },
  {
    titleByCode: {
      P0711: 'Gearbox temperature sensor out of range',
      P0715: 'Gearbox input speed sensor fault',
      P0717: 'No gearbox input speed signal',
      P0720: 'Gearbox output speed sensor fault',
      P0722: 'No gearbox output speed signal',
    },
    meaning:
      "A sensor inside the automatic gearbox isn't reading properly, so gear changes may be harsh or late.",
    urgency: 'soon',
    nextStep: 'Have the sensor, its wiring and the gearbox fluid checked.',
  },
  {
    titleByCode: {
      P0730: 'Incorrect gear ratio',
      P0731: 'First gear ratio incorrect',
      P0732: 'Second gear ratio incorrect',
      P0733: 'Third gear ratio incorrect',
      P0734: 'Fourth gear ratio incorrect',
      P0750: 'Shift solenoid A fault',
      P0755: 'Shift solenoid B fault',
    },
    meaning:
      "The automatic gearbox is slipping or can't select a gear. Low fluid or a sticking valve may be the cause.",
    urgency: 'urgent',
    nextStep: "Drive gently, don't tow, and see a gearbox specialist.",
  },
  {
    titleByCode: {
      P0740: 'Torque converter clutch circuit fault',
      P0741: 'Torque converter clutch stuck off',
    },
    meaning:
      "The clutch that locks an automatic gearbox at cruising speed isn't engaging. That wastes fuel and heats the fluid.",
    urgency: 'soon',
    nextStep: 'Avoid towing, and have the gearbox fluid and solenoid checked.',
  },
  {
    titleByCode: {
      P0218: 'Gearbox overheating',
    },
    meaning: 'The gearbox fluid has been hotter than is safe.',
    urgency: 'stop',
    nextStep: 'Pull over safely and let it cool. Call for recovery if the warning returns.',
  },
  {
    titleByCode: {
      P0704: 'Clutch switch circuit fault',
      P0830: 'Clutch pedal switch A fault',
    },
    meaning:
      "The car can't tell when the clutch is pressed. Starting, stop-start or cruise control may not work.",
    urgency: 'soon',
    nextStep: 'Have the switch on the clutch pedal adjusted or replaced.',
  },
];
