export const shopStrings = {
  title: 'Shop',
  rowHint: 'OBD readers, coming soon',
  comingSoon: 'Coming soon',
  heading: 'OBD readers and accessories',
  message: "The shop isn't open yet. You can use a reader from any retailer in the meantime.",
  compatible: {
    title: 'What to look for',
    bluetooth: 'Bluetooth Low Energy, also sold as BLE or Bluetooth 4.0',
    chip: 'ELM327 compatible',
    socket: 'A 16-pin OBD-II plug. It fits most petrol cars from 2001 and diesels from 2004',
  },
  incompatible: {
    title: "What won't connect",
    wifi: 'Wi-Fi readers',
    classic: 'Classic Bluetooth readers, often marked “Android only”',
    locked: "Readers that work only with their maker's app",
  },
  plans: 'Live diagnostics is part of Premium',
  plansHint: 'The reader is sold separately',
};
