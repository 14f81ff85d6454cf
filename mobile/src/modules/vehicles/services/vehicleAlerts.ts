import { isBookingUpcoming, type Booking } from '@tickover/contracts/bookings';
import { getDueStatus, type IsoDate } from '@tickover/contracts/common';
import type { ServiceDeadline } from '@tickover/contracts/schedule';
import { getTaxDueStatus, type Vehicle } from '@tickover/contracts/vehicles';

import { getTaskServiceType } from '../../schedule/services/getTaskServiceType';

/** A lower priority number is more urgent. Alerts of one priority are ordered by due date. */
export const ALERT_TYPES = {
  motExpired: { subject: 'mot', tone: 'error', priority: 1 },
  motFailed: { subject: 'mot', tone: 'error', priority: 1 },
  taxOverdue: { subject: 'tax', tone: 'error', priority: 2 },
  insurancePassed: { subject: 'insurance', tone: 'warning', priority: 3 },
  motDueSoon: { subject: 'mot', tone: 'warning', priority: 4 },
  taxDueSoon: { subject: 'tax', tone: 'warning', priority: 4 },
  insuranceDueSoon: { subject: 'insurance', tone: 'warning', priority: 4 },
  // Servicing is not a legal requirement and can stay overdue, so it never hides another alert.
  serviceOverdue: { subject: 'service', tone: 'error', priority: 5 },
  serviceDueSoon: { subject: 'service', tone: 'warning', priority: 6 },
} as const;

type AlertType = keyof typeof ALERT_TYPES;

export interface VehicleAlert {
  type: AlertType;
  vehicle: Vehicle;
  dueDate: IsoDate;
  /** Set on a service alert. */
  serviceDeadline?: ServiceDeadline;
}

function getMotAlertType(vehicle: Vehicle, today: IsoDate): AlertType | null {
  const dueStatus = getDueStatus(vehicle.motDue, today);
  // A vehicle declared off the road may stay without an MOT.
  if (dueStatus === 'overdue') return vehicle.taxStatus === 'sorn' ? null : 'motExpired';
  if (vehicle.lastMotResult === 'fail') return 'motFailed';
  return dueStatus === 'dueSoon' ? 'motDueSoon' : null;
}

function getTaxAlertType(vehicle: Vehicle, today: IsoDate): AlertType | null {
  const dueStatus = getTaxDueStatus(vehicle, today);
  if (dueStatus === 'overdue') return 'taxOverdue';
  return dueStatus === 'dueSoon' ? 'taxDueSoon' : null;
}

function getInsuranceAlertType(vehicle: Vehicle, today: IsoDate): AlertType | null {
  const dueStatus = getDueStatus(vehicle.insuranceRenewal, today);
  if (dueStatus === 'overdue') return 'insurancePassed';
  return dueStatus === 'dueSoon' ? 'insuranceDueSoon' : null;
}

function getServiceAlertType(deadline: ServiceDeadline | undefined, today: IsoDate): AlertType | null {
  const dueStatus = getDueStatus(deadline?.dueDate ?? null, today);
  if (dueStatus === 'overdue') return 'serviceOverdue';
  return dueStatus === 'dueSoon' ? 'serviceDueSoon' : null;
}

function compareAlerts(first: VehicleAlert, second: VehicleAlert): number {
  const priorityDifference = ALERT_TYPES[first.type].priority - ALERT_TYPES[second.type].priority;
  return priorityDifference || Date.parse(first.dueDate) - Date.parse(second.dueDate);
}

function listVehicleAlerts(vehicle: Vehicle, today: IsoDate): VehicleAlert[] {
  const [serviceDeadline] = vehicle.serviceDeadlines;
  const candidates = [
    { type: getMotAlertType(vehicle, today), dueDate: vehicle.motDue },
    { type: getTaxAlertType(vehicle, today), dueDate: vehicle.taxDue },
    { type: getInsuranceAlertType(vehicle, today), dueDate: vehicle.insuranceRenewal },
    { type: getServiceAlertType(serviceDeadline, today), dueDate: serviceDeadline?.dueDate, serviceDeadline },
  ];
  return candidates.flatMap(({ type, dueDate, ...details }) =>
    type ? [{ ...details, type, vehicle, dueDate: dueDate ?? today }] : [],
  );
}

/** Returns what needs the owner's attention across `vehicles`, most urgent first. */
export function listAlerts(vehicles: Vehicle[], today: IsoDate): VehicleAlert[] {
  return vehicles.flatMap((vehicle) => listVehicleAlerts(vehicle, today)).sort(compareAlerts);
}

/** Finds the booking for the work that `alert` is about, among its vehicle's open bookings. */
export function findAlertBooking(alert: VehicleAlert, bookings: Booking[], now: Date): Booking | undefined {
  if (ALERT_TYPES[alert.type].subject === 'mot') {
    // Only the register clears an MOT alert, so one that outlasts its booking needs another test.
    return bookings.find((booking) => booking.serviceType === 'mot' && isBookingUpcoming(booking, now));
  }
  if (!alert.serviceDeadline) return undefined;

  const serviceType = getTaskServiceType(alert.serviceDeadline.task);
  return bookings.find((booking) => booking.serviceType === serviceType);
}
