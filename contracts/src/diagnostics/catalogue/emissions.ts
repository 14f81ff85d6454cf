import type { FaultCodeGroup } from './faultCodeGroup';

export const EMISSIONS_FAULTS: FaultCodeGroup[] = [
  {
    titleByCode: {
      P0030: 'Front oxygen sensor heater control fault (bank 1)',
      P0031: 'Front oxygen sensor heater signal low (bank 1)',
      P0032: 'Front oxygen sensor heater signal high (bank 1)',
      P0036: 'Rear oxygen sensor heater control fault (bank 1)',
      P0037: 'Rear oxygen sensor heater signal low (bank 1)',
      P0038: 'Rear oxygen sensor heater signal high (bank 1)',
      P0135: 'Front oxygen sensor heater fault (bank 1)',
      P0141: 'Rear oxygen sensor heater fault (bank 1)',
      P0155: 'Front oxygen sensor heater fault (bank 2)',
      P0161: 'Rear oxygen sensor heater fault (bank 2)',
    },
    meaning:
      "The heater inside an exhaust oxygen sensor isn't working, so emissions are higher after a cold start.",
    urgency: 'soon',
    nextStep: 'Have the fuse and wiring checked. If they are sound, the sensor needs replacing.',
  },
  {
    titleByCode: {
      P0130: 'Front oxygen sensor circuit fault (bank 1)',
      P0131: 'Front oxygen sensor signal low (bank 1)',
      P0132: 'Front oxygen sensor signal high (bank 1)',
      P0133: 'Front oxygen sensor slow (bank 1)',
      P0134: 'Front oxygen sensor inactive (bank 1)',
      P0150: 'Front oxygen sensor circuit fault (bank 2)',
      P0151: 'Front oxygen sensor signal low (bank 2)',
      P0153: 'Front oxygen sensor slow (bank 2)',
      P2195: 'Front oxygen sensor stuck lean (bank 1)',
      P2196: 'Front oxygen sensor stuck rich (bank 1)',
    },
    meaning:
      "The exhaust sensor that fine-tunes the fuel mixture isn't reading properly. Expect higher fuel use and emissions.",
    urgency: 'soon',
    nextStep: 'Have the exhaust checked for leaks and the sensor tested.',
  },
  {
    titleByCode: {
      P0136: 'Rear oxygen sensor circuit fault (bank 1)',
      P0137: 'Rear oxygen sensor signal low (bank 1)',
      P0138: 'Rear oxygen sensor signal high (bank 1)',
      P0139: 'Rear oxygen sensor slow (bank 1)',
      P0140: 'Rear oxygen sensor inactive (bank 1)',
      P2270: 'Rear oxygen sensor stuck lean (bank 1)',
      P2271: 'Rear oxygen sensor stuck rich (bank 1)',
    },
    meaning:
      "The sensor that watches the catalytic converter isn't reading properly. The car usually drives as normal.",
    urgency: 'soon',
    nextStep: 'Have the sensor and the exhaust around it checked before the next MOT.',
  },
  {
    titleByCode: {
      P0420: 'Catalytic converter weak (bank 1)',
      P0421: 'Warm-up catalytic converter weak (bank 1)',
      P0430: 'Catalytic converter weak (bank 2)',
    },
    meaning:
      "The catalytic converter isn't cleaning the exhaust as well as it should. The car may fail the MOT emissions test.",
    urgency: 'soon',
    nextStep: 'Ask a garage to rule out exhaust leaks, misfires and oxygen sensors before replacing it.',
  },
  {
    titleByCode: {
      P0400: 'EGR flow fault',
      P0401: 'EGR flow too low',
      P0402: 'EGR flow too high',
      P0403: 'EGR valve circuit fault',
      P0404: 'EGR valve out of range',
      P0405: 'EGR sensor signal low',
      P0406: 'EGR sensor signal high',
      P0409: 'EGR sensor circuit fault',
      P0489: 'EGR control signal low',
      P0490: 'EGR control signal high',
    },
    meaning:
      "The EGR valve, which feeds some exhaust back into the engine, isn't working properly. Soot is the usual cause.",
    urgency: 'soon',
    nextStep: 'Ask a garage whether the valve can be cleaned before replacing it.',
  },
  {
    titleByCode: {
      P0410: 'Secondary air system fault',
      P0411: 'Secondary air flow incorrect',
    },
    meaning:
      "The pump that adds air to the exhaust after a cold start isn't working properly. Driving isn't affected.",
    urgency: 'low',
    nextStep: 'Have the pump, its fuse and its valve checked before the next MOT.',
  },
  {
    titleByCode: {
      P0440: 'Fuel vapour system fault',
      P0442: 'Small fuel vapour leak',
      P0455: 'Large fuel vapour leak',
      P0456: 'Very small fuel vapour leak',
      P0457: 'Fuel cap loose or missing',
    },
    meaning:
      'Petrol vapour is escaping from the sealed tank system. A loose or worn fuel cap is the commonest cause.',
    urgency: 'low',
    nextStep:
      'Refit the fuel cap and drive for a few days. See a garage if the code stays, or at once if you smell petrol.',
  },
  {
    titleByCode: {
      P0441: 'Fuel vapour purge flow incorrect',
      P0443: 'Purge valve circuit fault',
      P0444: 'Purge valve circuit open',
      P0446: 'Fuel vapour vent control fault',
      P0449: 'Fuel vapour vent valve circuit fault',
      P0451: 'Fuel vapour pressure sensor out of range',
      P0452: 'Fuel vapour pressure sensor signal low',
      P0496: 'Fuel vapour purge flow too high',
    },
    meaning:
      'A valve or sensor that manages petrol vapour from the tank is faulty. The car may be hard to start after refuelling.',
    urgency: 'low',
    nextStep: 'Have the purge and vent valves tested. Stop filling at the first click of the pump.',
  },
  {
    titleByCode: {
      P2002: 'Particulate filter weak (bank 1)',
      P242F: 'Particulate filter blocked with ash',
      P2458: 'Particulate filter cleaning takes too long',
      P2459: 'Particulate filter cleaning too often',
      P2463: 'Particulate filter blocked with soot',
    },
    meaning:
      "The filter that traps exhaust soot is blocked or isn't working well. Many short journeys make this more likely.",
    urgency: 'urgent',
    nextStep:
      "Follow the handbook's advice for clearing the filter. If the light stays on, see a garage before it blocks completely.",
  },
  {
    titleByCode: {
      P0470: 'Exhaust pressure sensor circuit fault',
      P0471: 'Exhaust pressure sensor out of range',
      P0544: 'Exhaust temperature sensor circuit fault',
      P0546: 'Exhaust temperature sensor signal high',
      P2452: 'Particulate filter sensor circuit fault',
      P2453: 'Particulate filter sensor out of range',
      P2454: 'Particulate filter sensor signal low',
    },
    meaning:
      'An exhaust pressure or temperature sensor is faulty, so the particulate filter may stop cleaning itself.',
    urgency: 'soon',
    nextStep: 'Have the sensor and its pipes checked before the filter blocks.',
  },
  {
    titleByCode: {
      P204F: 'AdBlue system underperforming',
      P207F: 'AdBlue quality poor',
      P20E8: 'AdBlue pressure too low',
      P20EE: 'NOx catalyst weak (bank 1)',
      P2200: 'NOx sensor circuit fault (bank 1)',
      P2201: 'NOx sensor out of range (bank 1)',
    },
    meaning:
      'The system that removes nitrogen oxides from the exhaust has a fault. A car that uses AdBlue may count down and then refuse to start.',
    urgency: 'urgent',
    nextStep: 'Top up the AdBlue if it is low, and see a garage before any countdown ends.',
  },
];
