/** SVG markup of the icon layers. Coordinates use the 120 × 120 view box of assets/animals. */
import { readFileSync } from 'node:fs';

import { resolveProjectPath } from './projectFiles';

function readAnimalMarkup(animalName: string): string {
  const svg = readFileSync(resolveProjectPath('assets/animals', `${animalName}.svg`), 'utf8');
  return svg.replace(/<\/?svg[^>]*>/g, '');
}

export function createSvg(markup: string, pixelSize: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120"
    width="${pixelSize}" height="${pixelSize}">${markup}</svg>`;
}

export function scaleAroundCenter(markup: string, scale: number): string {
  return `<g transform="translate(60 60) scale(${scale}) translate(-60 -60)">${markup}</g>`;
}

export function roundCorners(markup: string): string {
  return `<clipPath id="corners"><rect width="120" height="120" rx="26"/></clipPath>
    <g clip-path="url(#corners)">${markup}</g>`;
}

interface CapColors {
  board: string;
  band: string;
  tassel: string;
  outline: string;
}

function drawGraduationCap({ board, band, tassel, outline }: CapColors): string {
  return `<g transform="translate(60 24) rotate(-7)" stroke-linecap="round" stroke-linejoin="round">
    <path d="M0-10L25-1L13 3.3V12Q0 19-13 12V3.3L-25-1Z" fill="none" stroke="${outline}" stroke-width="7"/>
    <path d="M-13 0H13V12Q0 19-13 12Z" fill="${band}" stroke="${band}" stroke-width="2"/>
    <path d="M0-10L25-1L0 8L-25-1Z" fill="${board}" stroke="${board}" stroke-width="2"/>
    <path d="M0-1L17 2V11" fill="none" stroke="${tassel}" stroke-width="1.6"/>
    <ellipse cy="-1" rx="2.6" ry="1.7" fill="${tassel}"/>
    <path d="M17 10L19 17.5H15Z" fill="${tassel}" stroke="${tassel}" stroke-width="2"/>
  </g>`;
}

function drawAnimalTile(animalName: string, color: string, x: number, y: number): string {
  return `<svg x="${x}" y="${y}" width="57" height="57" viewBox="0 0 120 120">
    <rect width="120" height="120" rx="34" fill="${color}"/>
    ${scaleAroundCenter(readAnimalMarkup(animalName), 0.88)}
  </svg>`;
}

export const BACKGROUND = `
  <linearGradient id="teal" x2="0" y2="1">
    <stop stop-color="#45D4C5"/>
    <stop offset="1" stop-color="#1AAE9F"/>
  </linearGradient>
  <rect width="120" height="120" fill="url(#teal)"/>`;

const MASCOT =
  readAnimalMarkup('dog') +
  drawGraduationCap({ board: '#47362A', band: '#2D2016', tassel: '#FF6B4A', outline: 'none' });

export const SHADOWED_MASCOT = `
  <filter id="shadow" color-interpolation-filters="sRGB">
    <feDropShadow dx="0" dy="2" stdDeviation="2" flood-color="#0F766E" flood-opacity="0.45"/>
  </filter>
  <g filter="url(#shadow)">${MASCOT}</g>`;

/**
 * Android tints a themed icon and reads only its alpha channel. Thresholding the red channel
 * turns the fur white and the eyes, nose and mouth black, so the mask cuts the face out.
 */
export const MONOCHROME_MASCOT = `
  <filter id="threshold" color-interpolation-filters="sRGB">
    <feColorMatrix values="4 0 0 0 -2  4 0 0 0 -2  4 0 0 0 -2  0 0 0 1 0"/>
  </filter>
  <mask id="mascot">
    <g filter="url(#threshold)">${readAnimalMarkup('dog')}</g>
    ${drawGraduationCap({ board: 'white', band: 'white', tassel: 'none', outline: 'black' })}
  </mask>
  <rect width="120" height="120" mask="url(#mascot)"/>`;

export const ANIMAL_GRID = [
  drawAnimalTile('dog', '#FFF0C9', 0, 0),
  drawAnimalTile('owl', '#E9E3F8', 63, 0),
  drawAnimalTile('dolphin', '#D8F0FC', 0, 63),
  drawAnimalTile('panda', '#DFF3D6', 63, 63),
].join('');
