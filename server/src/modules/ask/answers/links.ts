import type { AskLink } from '@tickover/contracts/ask';

/** The links that several intents offer. */
export const LINKS = {
  overview: { target: 'overview', label: 'See car details' },
  motHistory: { target: 'motHistory', label: 'See MOT history' },
  bookMot: { target: 'garages', serviceType: 'mot', label: 'Book an MOT' },
  addInsurance: { target: 'editVehicle', label: 'Add insurance details' },
  updateMileage: { target: 'editVehicle', label: 'Update the mileage' },
  records: { target: 'records', label: 'See records' },
  newRecord: { target: 'newRecord', label: 'Add a record' },
  schedule: { target: 'schedule', label: 'See service schedule' },
} satisfies Record<string, AskLink>;
