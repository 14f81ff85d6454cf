import type { BodyStyle } from '../vehicles';

/** SVG path data of a side view, facing right, in a 320 by 122 view box. */
interface BodyShape {
  body: string;
  windows: string;
  pillars: string;
  panelLines: string;
  handles: string;
  mirror: string;
  headlight: string;
  tailLight: string;
}

const LOW_FRONT =
  'C177 21 186 25 196 31L227 49C256 52 283 57 297 64C305 68 308 74 308 82C308 90 305 94 298 95';
const SILL_AND_ARCHES = 'H276A27 27 0 1 0 222 95H98A27 27 0 1 0 44 95Z';

const hatchback: BodyShape = {
  body: `M32 94C24 93 21 87 21 79L22 63C22 57 25 53 30 50L51 29 46 24C78 16 132 14 164 19${LOW_FRONT}${SILL_AND_ARCHES}`,
  windows: 'M64 47L78 28C102 23 138 22 162 25C173 27 181 30 190 36L211 51Z',
  pillars: 'M134 23L132 49M92 26L86 48',
  panelLines: 'M133 51L134 88M212 53C216 64 215 76 211 88M44 58C110 57 200 59 268 63',
  handles: 'M144 63h10M92 61h10',
  mirror: 'M194 46q7-3 10 1v5h-9z',
  headlight: 'M274 61C285 62 296 66 302 72L282 70Z',
  tailLight: 'M23 58L44 55 39 63 22 66Z',
};

export const BODY_SHAPES: Record<BodyStyle, BodyShape> = {
  hatchback,
  saloon: {
    ...hatchback,
    body: `M20 94C12 93 8 87 8 79L9 60C9 54 11 51 16 50L48 47C62 36 78 26 96 21C118 16 146 16 164 19${LOW_FRONT}${SILL_AND_ARCHES}`,
    windows: 'M70 48C80 39 92 30 104 27C122 23 144 22 162 25C173 27 181 30 190 36L211 51Z',
    pillars: 'M136 23L133 50M98 30L94 49',
    tailLight: 'M9 57L34 56 28 63 9 65Z',
  },
  estate: {
    ...hatchback,
    body: `M20 94C12 93 8 87 8 79L9 61C9 56 11 52 14 49L28 27 24 22C64 17 132 15 164 19${LOW_FRONT}${SILL_AND_ARCHES}`,
    windows: 'M32 47L43 28C84 23 138 22 162 25C173 27 181 30 190 36L211 51Z',
    pillars: 'M134 23L132 50M84 25L79 48',
    tailLight: 'M10 56L32 55 27 62 9 64Z',
  },
  suv: {
    body: `M22 94C14 93 11 87 11 79L12 56C12 50 15 47 19 44L33 20 30 15C72 9 138 8 168 12C180 14 188 18 197 24L226 43C256 45 284 49 298 55C306 59 309 66 309 78C309 89 306 94 298 95${SILL_AND_ARCHES}`,
    windows: 'M46 42L57 21C92 16 140 15 165 18C175 20 183 23 191 29L211 45Z',
    pillars: 'M137 16L135 44M84 18L79 43',
    panelLines: 'M135 46L135 88M212 47C216 60 215 76 211 88M34 53C100 52 200 53 268 56',
    handles: 'M145 57h10M90 55h10',
    mirror: 'M194 40q7-3 10 1v5h-9z',
    headlight: 'M274 54C286 55 298 59 304 65L282 63Z',
    tailLight: 'M13 52L36 50 31 58 12 60Z',
  },
  van: {
    body: `M18 94C12 94 9 90 9 84L10 18C10 10 14 6 22 6H190C202 6 210 10 218 17L248 45C272 48 290 52 300 58C306 62 309 68 309 78C309 89 306 94 298 95${SILL_AND_ARCHES}`,
    windows: 'M168 15H192C200 15 206 18 212 23L236 47 168 45Z',
    pillars: 'M212 24V46',
    panelLines: 'M161 12V88M104 12V88M218 49V88M12 55H268M22 16H96V45H22Z',
    handles: 'M170 60h10M142 60h10',
    mirror: 'M217 37q7-2 9 2v10h-8z',
    headlight: 'M274 54C286 56 298 61 303 67L282 64Z',
    tailLight: 'M10 46H17V70H9Z',
  },
};
