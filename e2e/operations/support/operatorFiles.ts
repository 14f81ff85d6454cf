import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createImage } from './client';

const DEALER = {
  name: 'Kennet Cars',
  email: 'sales@kennet.example',
  phone: '0118 496 0142',
  address: '14 Wharf Road',
  postcode: 'RG2 0AU',
};

/** Writes the files that the guide's `importDealerStock` command names, for a new dealer. */
export async function writeDealerFiles(directory: string, registrations: string[]): Promise<void> {
  const dealer = { ...DEALER, id: registrations[0]?.toLowerCase() };
  const lines = [
    'registration,make,model,year,mileage,price,fuel,gearbox,photos',
    ...registrations.map((registration) => `${registration},Kia,Ceed,2019,40000,9995,Petrol,Manual,1.jpg`),
  ];
  await writeFile(path.join(directory, 'dealer.json'), JSON.stringify(dealer));
  await writeFile(path.join(directory, 'stock.csv'), lines.join('\n'));
  await mkdir(path.join(directory, 'photos'), { recursive: true });
  await createImage().toFile(path.join(directory, 'photos/1.jpg'));
}

/** Writes a seed file for `importDirectory`, with one garage in Reading that takes bookings. */
export async function writePartnersFile(dataDirectory: string): Promise<void> {
  const lines = [
    'id,kind,name,postcode,phone,booking_email,mot,monday',
    'G1,garage,Calder Motors,RG1 1AA,01632 960001,calder@example.com,45,08:00-17:30',
  ];
  await mkdir(path.join(dataDirectory, 'partners'), { recursive: true });
  await writeFile(path.join(dataDirectory, 'partners/partners.csv'), lines.join('\n'));
}
