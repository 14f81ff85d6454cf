import { buildVehicleSvg, VEHICLE_SVG_ASPECT_RATIO } from '@tickover/contracts/drawing';
import type { BodyStyle } from '@tickover/contracts/vehicles';
import sharp from 'sharp';

export interface Appearance {
  bodyStyle: BodyStyle | null;
  colour: string;
}

/** The tyres touch the ground at this fraction of the drawing's height. */
const GROUND_FRACTION = 113.5 / 122;

function drawVehicle(appearance: Appearance, x: number, groundY: number, width: number): string {
  const height = width / VEHICLE_SVG_ASPECT_RATIO;
  const y = groundY - height * GROUND_FRACTION;
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}">${buildVehicleSvg(appearance)}</svg>`;
}

/** A full-width band with a vertical gradient. */
function drawBand(top: number, bottom: number, topColour: string, bottomColour: string): string {
  const id = `band-${top}-${bottom}`;
  return `<linearGradient id="${id}" x2="0" y2="1">
      <stop stop-color="${topColour}"/><stop offset="1" stop-color="${bottomColour}"/>
    </linearGradient>
    <rect y="${top}" width="720" height="${bottom - top}" fill="url(#${id})"/>`;
}

function drawTree(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <rect x="-3" y="-26" width="6" height="28" fill="#5B4636"/>
    <circle cy="-48" r="26" fill="#3E7D4F"/><circle cx="-17" cy="-34" r="17" fill="#356F45"/>
    <circle cx="16" cy="-36" r="18" fill="#4C9160"/></g>`;
}

function drawCloud(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#FFF" fill-opacity="0.85"
    d="M0 0a15 15 0 0 1 8-28a25 25 0 0 1 46-9a19 19 0 0 1 30 11a13 13 0 0 1 4 26Z"/>`;
}

function drawBuilding(height: number, index: number): string {
  const x = index * 61 - 6;
  const top = 330 - height;
  const windowColumns = [12, 27, 42].map(
    (
      offset,
    ) => `<path d="M${x + offset} ${top + 12}V320" stroke="#FFE2A8" stroke-opacity="0.7" stroke-width="6"
      stroke-dasharray="7 9 7 ${9 + 16 * ((index + offset) % 4)}"/>`,
  );
  return `<rect x="${x}" y="${top}" width="55" height="${height}" fill="${index % 2 ? '#4A4E86' : '#5B5C96'}"/>
    ${windowColumns.join('')}`;
}

function drawShowroom(appearance: Appearance): string {
  return `${drawBand(0, 320, '#9CC7F2', '#F1F7FD')}
    ${drawCloud(36, 160, 0.9)}${drawCloud(460, 140, 0.7)}
    <path d="M0 280Q120 230 260 270T520 255T720 265V320H0Z" fill="#C3DCCB"/>
    <path d="M4 0V320M146 0V320M288 0V320M432 0V320M574 0V320M716 0V320M0 316H720" stroke="#F8FAFC" stroke-width="9"/>
    <rect width="720" height="84" fill="#33415C"/><rect y="80" width="720" height="6" fill="#1E293B"/>
    <path d="M70 62h100M310 62h100M550 62h100" stroke="#FFF" stroke-width="7" stroke-linecap="round"/>
    ${drawBand(320, 480, '#C9D2E0', '#F1F4F9')}
    <ellipse cx="360" cy="394" rx="338" ry="46" fill="#B3BFD2"/>
    <ellipse cx="360" cy="388" rx="338" ry="44" fill="#F8FAFC"/>
    ${drawVehicle(appearance, 70, 390, 580)}`;
}

function drawRoad(appearance: Appearance): string {
  return `${drawBand(0, 300, '#6DB3F2', '#E6F3FD')}
    <circle cx="130" cy="105" r="52" fill="#FFF" fill-opacity="0.25"/><circle cx="130" cy="105" r="32" fill="#FFF7D6"/>
    ${drawCloud(270, 110, 1)}${drawCloud(500, 140, 0.7)}
    <path d="M0 220Q110 160 250 205T500 190T720 175V340H0Z" fill="#A5C8C4"/>
    <path d="M0 245Q160 205 340 250T720 225V340H0Z" fill="#8FC184"/>
    <path d="M0 295Q220 255 420 290T720 280V340H0Z" fill="#6AAA68"/>
    ${drawTree(42, 300, 1.3)}${drawTree(622, 268, 0.9)}${drawTree(684, 296, 1.4)}
    ${drawBand(332, 480, '#8590A1', '#5A6577')}
    <path d="M0 341H720" stroke="#F1F5F9" stroke-width="3"/>
    <path d="M0 425H720" stroke="#F1F5F9" stroke-width="6" stroke-dasharray="76 52"/>
    ${drawVehicle(appearance, 70, 392, 580)}`;
}

function drawCity(appearance: Appearance): string {
  return `${drawBand(0, 330, '#6C7FD1', '#FFC9A0')}
    <circle cx="560" cy="190" r="54" fill="#FFE9C4"/>
    ${[150, 205, 120, 235, 170, 140, 215, 160, 95, 125, 200, 150].map(drawBuilding).join('')}
    ${drawBand(290, 336, '#D9CFDC', '#B9B1C9')}
    ${drawBand(336, 480, '#9693B0', '#62648A')}
    <path d="M60 346L-30 470M660 346L750 470" stroke="#F1F5F9" stroke-opacity="0.7" stroke-width="5"/>
    ${drawVehicle(appearance, 70, 394, 580)}`;
}

function drawCloseUp(appearance: Appearance): string {
  return `${drawBand(0, 360, '#8FA3C4', '#E3EAF5')}${drawBand(360, 480, '#B7C2D4', '#E8ECF3')}
    ${drawVehicle(appearance, -570, 436, 1280)}`;
}

const SCENES = { showroom: drawShowroom, road: drawRoad, city: drawCity, closeUp: drawCloseUp };

export type SceneName = keyof typeof SCENES;

/** Returns a 720 by 480 JPEG of the vehicle in a drawn scene. */
export function renderScene(sceneName: SceneName, appearance: Appearance): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="480">${SCENES[sceneName](appearance)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
