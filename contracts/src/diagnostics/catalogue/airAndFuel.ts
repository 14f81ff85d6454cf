import type { FaultCodeGroup } from './faultCodeGroup';

export const AIR_AND_FUEL_FAULTS: FaultCodeGroup[] = [
  {
    titleByCode: {
      P0100: 'Air flow sensor circuit fault',
      P0101: 'Air flow sensor out of range',
      P0102: 'Air flow sensor signal low',
      P0103: 'Air flow sensor signal high',
      P0104: 'Air flow sensor signal intermittent',
    },
    meaning:
      'The sensor that measures air entering the engine is giving unlikely readings. The car may hesitate or use more fuel.',
    urgency: 'soon',
    nextStep: 'Check that the air filter and its hoses are secure, then have the sensor cleaned or tested.',
  },
  {
    titleByCode: {
      P0068: 'Air flow does not match throttle position',
      P0105: 'Intake pressure sensor circuit fault',
      P0106: 'Intake pressure sensor out of range',
      P0107: 'Intake pressure sensor signal low',
      P0108: 'Intake pressure sensor signal high',
    },
    meaning:
      'The intake air pressure reading is not what the engine expects. A sooty sensor or a split hose is a common cause.',
    urgency: 'soon',
    nextStep: 'Ask a garage to look for air leaks before replacing the sensor.',
  },
  {
    titleByCode: {
      P0110: 'Intake air temperature sensor circuit fault',
      P0111: 'Intake air temperature sensor out of range',
      P0112: 'Intake air temperature sensor signal low',
      P0113: 'Intake air temperature sensor signal high',
    },
    meaning:
      "The engine can't tell how warm the incoming air is, so it uses a default. Cold starts may be a little rough.",
    urgency: 'low',
    nextStep: 'Have the sensor and its plug checked. The plug is easily knocked during an air filter change.',
  },
  {
    titleByCode: {
      P0120: 'Throttle position sensor circuit fault',
      P0121: 'Throttle position sensor out of range',
      P0122: 'Throttle position sensor signal low',
      P0123: 'Throttle position sensor signal high',
      P0222: 'Second throttle sensor signal low',
      P0223: 'Second throttle sensor signal high',
      P2122: 'Accelerator pedal sensor signal low',
      P2127: 'Second pedal sensor signal low',
      P2135: 'Throttle position sensors disagree',
      P2138: 'Accelerator pedal sensors disagree',
    },
    meaning:
      "The engine can't be sure how far the accelerator or throttle is open. It may cut power without warning.",
    urgency: 'urgent',
    nextStep: 'Avoid motorways and overtaking until the sensor and its wiring have been tested.',
  },
  {
    titleByCode: {
      P0638: 'Throttle control out of range',
      P2101: 'Throttle motor out of range',
      P2112: 'Throttle stuck closed',
      P2119: 'Throttle body out of range',
    },
    meaning:
      "The motorised flap that lets air into the engine isn't moving as it should. Power may be limited.",
    urgency: 'urgent',
    nextStep:
      'Have the throttle body cleaned and tested. If the engine races or stalls, stop and call for recovery.',
  },
  {
    titleByCode: {
      P2111: 'Throttle stuck open',
    },
    meaning:
      "The flap that lets air into the engine isn't closing. The engine may race, or cut its power without warning.",
    urgency: 'stop',
    nextStep: 'Pull over safely, switch off and call for recovery.',
  },
  {
    titleByCode: {
      P0171: 'Mixture too lean (bank 1)',
      P0174: 'Mixture too lean (bank 2)',
      P2177: 'Mixture too lean above idle (bank 1)',
      P2187: 'Mixture too lean at idle (bank 1)',
    },
    meaning:
      'The engine is getting too much air for its fuel. An air leak, a dirty air flow sensor or a weak fuel pump is the usual cause.',
    urgency: 'soon',
    nextStep: 'Listen for a hiss under the bonnet, and ask a garage for a smoke test of the intake.',
  },
  {
    titleByCode: {
      P0172: 'Mixture too rich (bank 1)',
      P0175: 'Mixture too rich (bank 2)',
      P2178: 'Mixture too rich above idle (bank 1)',
      P2188: 'Mixture too rich at idle (bank 1)',
    },
    meaning: 'The engine is burning more fuel than it needs. Over time that damages the catalytic converter.',
    urgency: 'soon',
    nextStep: 'Have the air filter, injectors and oxygen sensors checked.',
  },
  {
    titleByCode: {
      P0170: 'Fuel correction fault (bank 1)',
      P0173: 'Fuel correction fault (bank 2)',
      P2096: 'Exhaust too lean after the catalyst (bank 1)',
      P2097: 'Exhaust too rich after the catalyst (bank 1)',
    },
    meaning:
      'The engine has reached the limit of its fuel corrections. A leak or a tired oxygen sensor can mislead it.',
    urgency: 'soon',
    nextStep: 'Have the intake and exhaust checked for leaks, then the oxygen sensors tested.',
  },
  {
    titleByCode: {
      P0001: 'Fuel volume regulator circuit open',
      P0087: 'Fuel pressure too low',
      P0088: 'Fuel pressure too high',
      P0089: 'Fuel pressure regulator fault',
      P0090: 'Fuel pressure regulator circuit fault',
      P0230: 'Fuel pump circuit fault',
      P0251: 'Injection pump metering fault',
      P0627: 'Fuel pump control circuit open',
    },
    meaning:
      "Fuel isn't reaching the injectors at the right pressure. The engine may lose power, cut out or not start.",
    urgency: 'urgent',
    nextStep: 'Check that there is fuel in the tank, then have the filter, pump and regulator tested.',
  },
  {
    titleByCode: {
      P0093: 'Large fuel leak detected',
    },
    meaning: 'Fuel pressure has dropped in a way that suggests a leak. Leaking fuel is a fire risk.',
    urgency: 'stop',
    nextStep: "Switch off, keep flames away and call for recovery. Don't touch the fuel pipes.",
  },
  {
    titleByCode: {
      P0190: 'Fuel pressure sensor circuit fault',
      P0191: 'Fuel pressure sensor out of range',
      P0192: 'Fuel pressure sensor signal low',
      P0193: 'Fuel pressure sensor signal high',
    },
    meaning: "The engine can't trust its fuel pressure reading, so it may limit power or be hard to start.",
    urgency: 'urgent',
    nextStep: 'Have the sensor, its wiring and the real fuel pressure tested.',
  },
  {
    titleByCode: {
      P0200: 'Injector circuit fault',
      P0201: 'Cylinder 1 injector circuit fault',
      P0202: 'Cylinder 2 injector circuit fault',
      P0203: 'Cylinder 3 injector circuit fault',
      P0204: 'Cylinder 4 injector circuit fault',
    },
    meaning:
      'A fuel injector or its wiring has an electrical fault, so a cylinder may get no fuel. The engine may shake.',
    urgency: 'urgent',
    nextStep: 'Keep journeys short and have the injector and its wiring tested.',
  },
  {
    titleByCode: {
      P0234: 'Turbo boost too high',
    },
    meaning:
      'The turbo is pushing in more air than is safe for the engine, often because its control has stuck.',
    urgency: 'urgent',
    nextStep: 'Avoid hard acceleration and have the turbo control checked.',
  },
  {
    titleByCode: {
      P0299: 'Turbo boost too low',
      P2263: 'Turbo system underperforming',
    },
    meaning:
      "The turbo isn't supplying enough air, so the car feels slow. A split hose is a common and cheap cause.",
    urgency: 'soon',
    nextStep:
      'Have the boost hoses and turbo control checked. Stop if you hear a loud whine or see blue smoke.',
  },
  {
    titleByCode: {
      P0045: 'Turbo control circuit open',
      P0235: 'Boost sensor circuit fault',
      P0236: 'Boost sensor out of range',
      P0237: 'Boost sensor signal low',
      P0238: 'Boost sensor signal high',
      P0243: 'Turbo wastegate solenoid fault',
      P2563: 'Turbo position sensor out of range',
    },
    meaning:
      "The engine can't measure or control turbo pressure properly, and may limit power to protect itself.",
    urgency: 'soon',
    nextStep: 'Have the boost sensor, actuator and vacuum pipes tested.',
  },
  {
    titleByCode: {
      P0505: 'Idle control fault',
      P0506: 'Idle speed too low',
      P0507: 'Idle speed too high',
      P2279: 'Intake air leak',
    },
    meaning:
      "The engine can't hold the right idle speed, or is drawing in air it hasn't measured. It may surge or stall.",
    urgency: 'soon',
    nextStep: 'Have the throttle body cleaned and the intake checked for leaks.',
  },
  {
    titleByCode: {
      P2004: 'Intake flaps stuck open (bank 1)',
      P2006: 'Intake flaps stuck closed (bank 1)',
      P2008: 'Intake flap circuit open (bank 1)',
      P2015: 'Intake flap sensor out of range (bank 1)',
    },
    meaning: 'Flaps that steer air inside the intake are sticking, often because of soot or a worn link.',
    urgency: 'soon',
    nextStep: 'Have the flaps and their linkage inspected.',
  },
];
