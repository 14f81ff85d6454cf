import type { BodyStyle } from '../vehicles';
import { BODY_SHAPES } from './bodyShapes';

export const VEHICLE_SVG_ASPECT_RATIO = 320 / 122;

const DEFAULT_PAINT = '#CBD5E1';

/** Keyed by the colour names that the register uses. */
const PAINTS = {
  beige: '#D6C3A1',
  black: '#2B3340',
  blue: '#2563EB',
  bronze: '#A8743C',
  brown: '#7C4A2D',
  cream: '#F3E9CF',
  gold: '#D4A72C',
  green: '#15803D',
  grey: '#7B8594',
  maroon: '#7F1D2D',
  navy: '#27408B',
  orange: '#F97316',
  pink: '#F472B6',
  purple: '#7C3AED',
  red: '#DC2626',
  silver: DEFAULT_PAINT,
  turquoise: '#14B8A6',
  white: '#F1F5F9',
  yellow: '#FACC15',
};

/** Matches on any word, so that an owner's "Race Red" is painted red. */
function getPaint(colour: string): string {
  const words = colour.toLowerCase().split(/\W+/);
  return Object.entries(PAINTS).find(([name]) => words.includes(name))?.[1] ?? DEFAULT_PAINT;
}

function buildWheel(centreX: number): string {
  const spokes = [0, 72, 144, 216, 288].map(
    (angle) => `<path d="M-2 0L-3.2-14.5H3.2L2 0Z" fill="#E2E8F0" transform="rotate(${angle})"/>`,
  );
  return [
    `<g transform="translate(${centreX} 91)">`,
    '<path d="M-27.5 4A27.7 27.7 0 1 1 27.5 4Z" fill="#0B1220"/>',
    '<circle r="22.5" fill="#1E293B"/>',
    '<circle r="15" fill="#475569" stroke="#CBD5E1" stroke-width="1.6"/>',
    ...spokes,
    '<circle r="3.6" fill="#94A3B8"/></g>',
  ].join('');
}

/**
 * Returns a side view of the vehicle in its own colour. No text of `vehicle` reaches the markup.
 * `gradientId` must be unique in the document that shows the drawing.
 */
export function buildVehicleSvg(
  vehicle: { bodyStyle: BodyStyle | null; colour: string },
  gradientId = 'shading',
): string {
  const shape = BODY_SHAPES[vehicle.bodyStyle ?? 'hatchback'];
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 122">',
    `<defs><linearGradient id="${gradientId}" x1="0" y1="0" x2="0" y2="1">`,
    '<stop offset="0" stop-color="#FFF" stop-opacity="0.32"/>',
    '<stop offset="0.55" stop-color="#FFF" stop-opacity="0.04"/>',
    '<stop offset="1" stop-color="#000" stop-opacity="0.28"/>',
    '</linearGradient></defs>',
    '<ellipse cx="160" cy="114" rx="148" ry="5" fill="#000" opacity="0.16"/>',
    `<path d="${shape.body}" fill="${getPaint(vehicle.colour)}" stroke="#94A3B8" stroke-opacity="0.4" stroke-width="0.8"/>`,
    `<path d="${shape.body}" fill="url(#${gradientId})"/>`,
    `<path d="${shape.windows}" fill="#1E293B"/>`,
    `<path d="${shape.pillars}" stroke="#0B1220" stroke-width="4"/>`,
    `<path d="${shape.panelLines}" fill="none" stroke="#000" stroke-opacity="0.16" stroke-width="1.2"/>`,
    `<path d="${shape.handles}" stroke="#000" stroke-opacity="0.3" stroke-width="3.5" stroke-linecap="round"/>`,
    `<path d="${shape.mirror}" fill="#0B1220"/>`,
    `<path d="${shape.headlight}" fill="#F8FAFC"/>`,
    `<path d="${shape.tailLight}" fill="#991B1B"/>`,
    '<path d="M100 91H220" stroke="#000" stroke-opacity="0.3" stroke-width="7"/>',
    '<path d="M292 81H308L305 89H290Z" fill="#0F172A" opacity="0.7"/>',
    buildWheel(71),
    buildWheel(249),
    '</svg>',
  ].join('');
}
