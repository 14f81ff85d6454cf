import type { EmergencyContact } from '@tickover/contracts/emergencyContacts';

/** `Partner · 07700 900123` */
export function describeContact({ relation, phone }: EmergencyContact): string {
  return relation ? `${relation} · ${phone}` : phone;
}
