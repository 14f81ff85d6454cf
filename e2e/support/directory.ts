import { expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';

import type { Booking, BookingSlot } from '@tickover/contracts/bookings';
import type { Page as ApiPage } from '@tickover/contracts/common';
import type { PostcodeLocation } from '@tickover/contracts/postcodes';
import type { NearbyProvider } from '@tickover/contracts/providers';

import { pressButton, selectOption, selectTab } from './actions';
import { ACTION_TIMEOUT_MS, configureFakes } from './phone';
import { addVehicle } from './vehicles';

export function denyLocation(page: Page): Promise<void> {
  return configureFakes(page, ({ locator }) => {
    locator.promptResult = 'denied';
  });
}

/** Opens the Services tab at the fake position, which is in Reading. */
export async function openServices(page: Page, segment: 'Garages' | 'Fuel' | 'Charging'): Promise<void> {
  await selectTab(page, 'Services');
  await selectOption(page, segment);
  await pressButton(page, 'Use my location');
}

export async function openFirstResult(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

/** Starts on a list of garages. */
export async function openBookingForm(page: Page): Promise<void> {
  await openFirstResult(page, /· book online/);
  await pressButton(page, 'Book a slot');
}

export async function chooseFirstDate(page: Page): Promise<void> {
  await page
    .getByRole('radio', { name: /\d{4}$/, disabled: false })
    .first()
    .click();
}

export async function openBookings(page: Page): Promise<void> {
  await selectTab(page, 'More');
  await pressButton(page, /^Bookings/);
}

/** Adds a vehicle, and requests the first slot of the bookable garage that is nearest to `postcode`. */
export async function requestBooking(
  api: AxiosInstance,
  postcode: string,
  contactName: string,
): Promise<Booking> {
  const vehicle = await addVehicle(api, 'AB18CDE');
  const { data: location } = await api.get<PostcodeLocation>(`/v1/postcodes/${postcode}`);
  const params = { kind: 'garage', isBookable: true, lat: location.lat, lng: location.lng };
  const { data: garages } = await api.get<ApiPage<NearbyProvider>>('/v1/providers', { params });
  const providerId = garages.items[0]?.id;
  const { data: slots } = await api.get<ApiPage<BookingSlot>>(`/v1/providers/${providerId}/slots`);

  const request = {
    vehicleId: vehicle.id,
    providerId,
    serviceType: 'mot',
    slot: slots.items[0]?.slot,
    contactName,
  };
  return (await api.post<Booking>('/v1/bookings', request)).data;
}

/** Waits for the request of `contactName` in the dev server's SMTP inbox, and returns the garage's link. */
export async function readGarageLink(api: AxiosInstance, contactName: string): Promise<string> {
  async function findLink(): Promise<string> {
    const { data: emails } = await api.get<{ text: string }[]>('/dev/emails');
    const email = emails.find(({ text }) => text.includes(`Customer: ${contactName}`));
    return email?.text.match(/\S+\/booking-requests\/\S+/)?.[0] ?? '';
  }

  await expect.poll(findLink, { timeout: ACTION_TIMEOUT_MS }).not.toBe('');
  return findLink();
}
