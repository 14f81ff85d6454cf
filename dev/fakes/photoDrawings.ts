import { buildVehicleSvg } from '@tickover/contracts/drawing';

/** The whole scene, then closer views of it. */
const VIEW_BOXES = ['0 0 1200 900', '560 360 520 390', '140 340 540 405', '150 170 900 675'];

const RECEIPT_LINES = [
  ['Engine oil 5W-30, 4.1 L', '42.50'],
  ['Oil filter', '11.20'],
  ['Air filter', '16.80'],
  ['Labour, 1.5 hours', '87.00'],
  ['VAT at 20%', '31.50'],
];

function buildTree(x: number, radius: number): string {
  return `<rect x="${x - 8}" y="380" width="16" height="110" fill="#5B4632"/>
    <circle cx="${x}" cy="${400 - radius}" r="${radius}" fill="#3F7A45"/>
    <circle cx="${x - radius * 0.6}" cy="${410 - radius * 0.6}" r="${radius * 0.7}" fill="#4C8C50"/>
    <circle cx="${x + radius * 0.6}" cy="${410 - radius * 0.6}" r="${radius * 0.7}" fill="#376C3E"/>`;
}

/** A car at the roadside. Consecutive values of `photoIndex` frame it differently. */
export function buildRoadsideSvg(photoIndex: number): string {
  const viewBox = VIEW_BOXES[photoIndex % VIEW_BOXES.length];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="${viewBox}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FB8E8"/><stop offset="1" stop-color="#E6EFF8"/></linearGradient>
    <rect width="1200" height="500" fill="url(#sky)"/>
    <g fill="#FFF" opacity="0.75"><ellipse cx="260" cy="130" rx="130" ry="30"/><ellipse cx="320" cy="105" rx="80" ry="32"/><ellipse cx="880" cy="190" rx="150" ry="26"/></g>
    <path d="M0 420Q250 330 560 410T1200 380V560H0Z" fill="#9DBF8A"/>
    ${buildTree(130, 80)}${buildTree(930, 64)}${buildTree(1090, 92)}
    <rect y="470" width="1200" height="70" fill="#55864C"/>
    <rect y="540" width="1200" height="34" fill="#B9BDC4"/>
    <rect y="574" width="1200" height="326" fill="#565C66"/>
    <path d="M0 830H1200" stroke="#F3F4F6" stroke-width="14" stroke-dasharray="150 110"/>
    <svg x="200" y="420" width="800" height="305">${buildVehicleSvg({ bodyStyle: 'hatchback', colour: 'Blue' })}</svg>
  </svg>`;
}

/** A garage's receipt on a table. */
export function buildReceiptSvg(): string {
  const lines = RECEIPT_LINES.map(([description, amount], index) => {
    const y = 440 + index * 64;
    return `<text x="190" y="${y}">${description}</text><text x="710" y="${y}" text-anchor="end">${amount}</text>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 900 1200">
    <rect width="900" height="1200" fill="#9A7653"/>
    <g transform="rotate(-2 450 600)" font-family="monospace" font-size="27" fill="#27272A">
      <rect x="152" y="104" width="620" height="1010" opacity="0.3"/>
      <rect x="140" y="90" width="620" height="1010" fill="#FBFAF6"/>
      <g text-anchor="middle">
        <text x="450" y="210" font-size="46" font-weight="bold">KENNET MOTORS</text>
        <text x="450" y="265">Servicing, repairs and MOT</text>
        <text x="450" y="308">0118 496 0142</text>
        <text x="450" y="980">Paid by card. Thank you.</text>
      </g>
      <path d="M190 365H710M190 750H710" stroke="#52525B" stroke-width="2" stroke-dasharray="10 8"/>
      ${lines.join('')}
      <g font-size="40" font-weight="bold"><text x="190" y="830">TOTAL</text><text x="710" y="830" text-anchor="end">£189.00</text></g>
    </g>
  </svg>`;
}
