import type { FaultCodeGroup } from './faultCodeGroup';

export const ENGINE_FAULTS: FaultCodeGroup[] = [
  {
    titleByCode: {
      P0300: 'Misfire on several cylinders',
      P0301: 'Cylinder 1 misfire',
      P0302: 'Cylinder 2 misfire',
      P0303: 'Cylinder 3 misfire',
      P0304: 'Cylinder 4 misfire',
      P0305: 'Cylinder 5 misfire',
      P0306: 'Cylinder 6 misfire',
      P0307: 'Cylinder 7 misfire',
      P0308: 'Cylinder 8 misfire',
      P0316: 'Misfire just after starting',
      P0363: 'Misfire, fuel cut to a cylinder',
    },
    meaning:
      "Fuel isn't burning properly, so the engine may shake or lose power. A worn spark plug, coil or injector is the usual cause.",
    urgency: 'urgent',
    nextStep:
      'Drive gently and book a garage this week. If the engine light flashes, stop: unburnt fuel can ruin the catalytic converter.',
  },
  {
    titleByCode: {
      P0351: 'Ignition coil A circuit fault',
      P0352: 'Ignition coil B circuit fault',
      P0353: 'Ignition coil C circuit fault',
      P0354: 'Ignition coil D circuit fault',
    },
    meaning: 'A coil that makes the spark has an electrical fault, which usually causes a misfire.',
    urgency: 'urgent',
    nextStep: 'Keep journeys short and have the coil and its wiring tested.',
  },
  {
    titleByCode: {
      P0010: 'Intake valve timing circuit fault (bank 1)',
      P0011: 'Intake valve timing too early (bank 1)',
      P0012: 'Intake valve timing too late (bank 1)',
      P0013: 'Exhaust valve timing circuit fault (bank 1)',
      P0014: 'Exhaust valve timing too early (bank 1)',
      P0015: 'Exhaust valve timing too late (bank 1)',
      P0021: 'Intake valve timing too early (bank 2)',
      P0022: 'Intake valve timing too late (bank 2)',
    },
    meaning:
      "The system that adjusts when the valves open isn't responding properly. Low or dirty oil is a common cause.",
    urgency: 'soon',
    nextStep: 'Check the oil level today, then have the valve timing solenoid tested.',
  },
  {
    titleByCode: {
      P0016: 'Intake camshaft out of step (bank 1)',
      P0017: 'Exhaust camshaft out of step (bank 1)',
      P0018: 'Intake camshaft out of step (bank 2)',
      P0019: 'Exhaust camshaft out of step (bank 2)',
    },
    meaning:
      'The top and bottom of the engine seem out of step. It may be a sensor, but a slipping timing belt or chain can wreck the engine.',
    urgency: 'stop',
    nextStep: 'Speak to a garage before driving again, especially if the engine rattles.',
  },
  {
    titleByCode: {
      P0320: 'Engine speed signal fault',
      P0335: 'Crankshaft sensor circuit fault',
      P0336: 'Crankshaft sensor out of range',
      P0339: 'Crankshaft sensor signal intermittent',
      P0340: 'Camshaft sensor circuit fault',
      P0341: 'Camshaft sensor out of range',
      P0342: 'Camshaft sensor signal low',
      P0343: 'Camshaft sensor signal high',
      P0365: 'Second camshaft sensor circuit fault',
    },
    meaning:
      'The engine is losing track of its own rotation. It may cut out or refuse to start, often when hot.',
    urgency: 'urgent',
    nextStep: 'Avoid fast roads until the sensor and its wiring have been tested.',
  },
  {
    titleByCode: {
      P0325: 'Knock sensor circuit fault',
      P0326: 'Knock sensor out of range',
      P0327: 'Knock sensor signal low',
      P0328: 'Knock sensor signal high',
      P0330: 'Second knock sensor circuit fault',
    },
    meaning:
      "The sensor that listens for harmful knocking isn't working, so the engine holds back some power.",
    urgency: 'soon',
    nextStep: 'Use the recommended fuel, avoid towing and have the sensor tested.',
  },
  {
    titleByCode: {
      P0115: 'Coolant sensor circuit fault',
      P0116: 'Coolant sensor out of range',
      P0117: 'Coolant sensor signal low',
      P0118: 'Coolant sensor signal high',
      P0119: 'Coolant sensor signal intermittent',
    },
    meaning:
      "The engine can't tell how hot it is. It may start badly, and might not warn you of overheating.",
    urgency: 'soon',
    nextStep: 'Check the coolant level with the engine cold, then have the sensor tested.',
  },
  {
    titleByCode: {
      P0125: 'Engine slow to warm up',
      P0128: 'Engine running too cool',
    },
    meaning:
      'The engine takes too long to warm up, usually because the thermostat is stuck open. The heater may be weak.',
    urgency: 'low',
    nextStep: 'Check the coolant level with the engine cold, and have the thermostat tested.',
  },
  {
    titleByCode: {
      P0217: 'Engine overheating',
      P0298: 'Engine oil too hot',
    },
    meaning: 'The engine has been hotter than is safe. Driving on can damage it beyond repair.',
    urgency: 'stop',
    nextStep:
      'Pull over safely, switch off and call for recovery. Never open the coolant cap while it is hot.',
  },
  {
    titleByCode: {
      P0480: 'Cooling fan 1 circuit fault',
      P0481: 'Cooling fan 2 circuit fault',
    },
    meaning: 'The radiator fan may not switch on, so the engine could overheat in traffic.',
    urgency: 'urgent',
    nextStep: 'Watch the temperature gauge, avoid queues and have the fan, fuse and relay tested.',
  },
  {
    titleByCode: {
      P0520: 'Oil pressure sensor circuit fault',
      P0521: 'Oil pressure sensor out of range',
      P0522: 'Oil pressure sensor signal low',
      P0523: 'Oil pressure sensor signal high',
    },
    meaning:
      "The oil pressure reading can't be trusted. It is often the sensor, but the pressure may really be low.",
    urgency: 'urgent',
    nextStep: 'Check the oil level before driving. If the red oil light comes on, switch off at once.',
  },
  {
    titleByCode: {
      P0524: 'Oil pressure too low',
    },
    meaning: 'Too little oil is reaching the moving parts. The engine can seize within minutes.',
    urgency: 'stop',
    nextStep: 'Switch off, check the oil level and call for recovery.',
  },
  {
    titleByCode: {
      P0380: 'Glow plug circuit fault',
      P0670: 'Glow plug control unit fault',
      P0671: 'Cylinder 1 glow plug fault',
      P0672: 'Cylinder 2 glow plug fault',
      P0673: 'Cylinder 3 glow plug fault',
      P0674: 'Cylinder 4 glow plug fault',
    },
    meaning:
      "A heater that helps a diesel start isn't working. Cold starts may be smoky, and the particulate filter may not clean itself.",
    urgency: 'soon',
    nextStep: 'Have the glow plugs and their control unit tested.',
  },
];
