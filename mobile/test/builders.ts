import type { User } from '@tickover/contracts/account';
import type { UpcomingReminder } from '@tickover/contracts/reminders';
import type { MotTest, VehicleDetail } from '@tickover/contracts/vehicles';

/** The time of the fake clock in every screen test. */
export const NOW = '2027-01-08T12:00:00.000Z';
export const VEHICLE_ID = '00000000-0000-4000-8000-000000000001';
const USER_ID = '00000000-0000-4000-8000-0000000000aa';

export function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'sam@example.com',
    createdAt: NOW,
    reminderLeadDays: [30, 7, 1],
    notificationsEnabled: true,
    emailRemindersEnabled: true,
    ...overrides,
  };
}

export function buildMotTest(overrides: Partial<MotTest> = {}): MotTest {
  return {
    id: `mot-${overrides.date}-${overrides.result}`,
    vehicleId: VEHICLE_ID,
    date: '2026-09-28',
    result: 'pass',
    expiryDate: '2027-09-27',
    odometer: 48_112,
    odometerKilometres: null,
    advisories: [],
    defects: [],
    ...overrides,
  };
}

/** A vehicle with nothing due within 30 days of `NOW`. */
export function buildVehicle(overrides: Partial<VehicleDetail> = {}): VehicleDetail {
  return {
    id: VEHICLE_ID,
    userId: USER_ID,
    registration: 'AB18CDE',
    make: 'Ford',
    model: 'Fiesta',
    colour: 'Red',
    year: 2018,
    fuelType: 'petrol',
    isPlugIn: false,
    bodyStyle: 'hatchback',
    engineCapacityCc: 998,
    euroStandard: 6,
    firstRegistered: '2018-03-14',
    motDue: '2027-09-27',
    motDueSource: 'certificate',
    lastMotResult: 'pass',
    taxStatus: 'taxed',
    taxDue: '2027-08-01',
    mileage: 54_200,
    mileageIsEstimate: true,
    mileageDate: null,
    insuranceRenewal: '2027-05-14',
    insurancePolicyNo: 'PX-4471902',
    insurerName: 'Harbour Mutual',
    insurerPhone: '0808 157 0192',
    notes: '',
    serviceDeadlines: [],
    hasRegisterMismatch: false,
    lastSyncedAt: NOW,
    status: 'active',
    motTests: [buildMotTest()],
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<UpcomingReminder> = {}): UpcomingReminder {
  return {
    id: 'reminder-1',
    vehicleId: VEHICLE_ID,
    kind: 'mot',
    dueDate: '2027-01-28',
    sendAt: '2027-01-21T09:00:00.000Z',
    state: 'scheduled',
    title: 'MOT due in 7 days',
    body: 'Book a test.',
    ...overrides,
  };
}
