import type { FaultCodeGroup } from './faultCodeGroup';

export const ELECTRICAL_FAULTS: FaultCodeGroup[] = [
  {
    titleByCode: {
      P0560: 'System voltage fault',
      P0562: 'System voltage low',
      P0563: 'System voltage high',
      P0620: 'Alternator control circuit fault',
      P0622: 'Alternator field circuit fault',
      P0625: 'Alternator field signal low',
    },
    meaning:
      "The car's voltage has been outside its normal range, or the alternator isn't under control. The battery may go flat as you drive.",
    urgency: 'urgent',
    nextStep: 'Have the battery, alternator and drive belt tested. Stop if the red battery light comes on.',
  },
  {
    titleByCode: {
      P0500: 'Road speed sensor fault',
      P0501: 'Road speed sensor out of range',
    },
    meaning:
      "The engine isn't getting a reliable road speed. The speedometer and cruise control may not work.",
    urgency: 'urgent',
    nextStep: "Have the speed sensors tested. Don't drive without a working speedometer.",
  },
  {
    titleByCode: {
      P0504: 'Brake switch signals disagree',
      P0571: 'Brake switch circuit fault',
    },
    meaning: 'The switch on the brake pedal is giving mixed signals, so your brake lights may not work.',
    urgency: 'urgent',
    nextStep: 'Check the brake lights before driving, and have the switch tested.',
  },
  {
    titleByCode: {
      P0460: 'Fuel level sensor circuit fault',
      P0461: 'Fuel level sensor out of range',
      P0462: 'Fuel level sensor signal low',
      P0463: 'Fuel level sensor signal high',
    },
    meaning: 'The fuel gauge may be wrong.',
    urgency: 'low',
    nextStep: 'Refuel by mileage until the sensor in the tank has been checked.',
  },
  {
    titleByCode: {
      P0530: 'Air conditioning pressure sensor fault',
      P0532: 'Air conditioning pressure signal low',
    },
    meaning:
      "The air conditioning can't read its gas pressure, so it may not cool. The engine isn't affected.",
    urgency: 'low',
    nextStep: 'Have the gas level and the sensor checked.',
  },
  {
    titleByCode: {
      P0601: 'Engine computer memory check failed',
      P0602: 'Engine computer programming error',
      P0603: 'Engine computer lost its saved settings',
      P0604: 'Engine computer working memory fault',
      P0605: 'Engine computer program memory fault',
      P0606: 'Engine computer processor fault',
      P0607: 'Engine computer underperforming',
    },
    meaning:
      "The engine's computer has failed one of its own checks. A weak or recently disconnected battery can cause this.",
    urgency: 'urgent',
    nextStep: 'Have the battery, earth leads and software checked before replacing the computer.',
  },
  {
    titleByCode: {
      P0641: 'Sensor supply A circuit open',
      P0651: 'Sensor supply B circuit open',
      P0685: 'Engine computer relay circuit open',
    },
    meaning:
      "The power supply to the engine's computer or sensors is faulty. It can set several other codes and stall the engine.",
    urgency: 'urgent',
    nextStep: 'Have this fixed first: the other codes may go with it.',
  },
  {
    titleByCode: {
      U0001: 'High-speed network fault',
      U0073: 'Network switched off',
      U0100: 'Lost contact with the engine computer',
      U0101: 'Lost contact with the gearbox computer',
      U0121: 'Lost contact with the ABS computer',
      U0131: 'Lost contact with the power steering',
      U0151: 'Lost contact with the airbag computer',
    },
    meaning:
      "The car's computers have stopped hearing from each other. A weak battery or a damp connector is a common cause.",
    urgency: 'urgent',
    nextStep: "Have the battery and wiring tested. Don't drive if the brake or steering warning light is on.",
  },
  {
    titleByCode: {
      U0140: 'Lost contact with the body computer',
      U0155: 'Lost contact with the dashboard',
    },
    meaning: 'A computer that runs the lights, locks or dashboard has stopped responding at times.',
    urgency: 'soon',
    nextStep: 'Check that the lights and dashboard work, then have the battery and fuses tested.',
  },
];
