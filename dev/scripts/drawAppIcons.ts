// Draws Fernmile's mark, a fern frond whose stem becomes a trail, into apps/mobile/assets.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);
const CANVAS_SIZE = 1024;
const LEAFLET_PAIR_COUNT = 8;

/** Control points of the stem's cubic Bezier curve, from its base to its tip. */
const STEM_XS = [430, 420, 490, 650];
const STEM_YS = [640, 470, 290, 170];
/** Continues from the stem's base, and ends at a waypoint ring. */
const TRAIL_PATH = 'M430 640C434 715 470 742 540 742H590a66 66 0 0 1 0 132H400';

interface MarkColors {
  frond: string;
  trail: string;
}

const COLORS_ON_GREEN: MarkColors = { frond: '#FFFFFF', trail: '#FFD54F' };
const SINGLE_COLOR: MarkColors = { frond: '#FFFFFF', trail: '#FFFFFF' };

function evaluateCurve([a, b, c, d]: number[], t: number): number {
  return (1 - t) ** 3 * a + 3 * (1 - t) ** 2 * t * b + 3 * (1 - t) * t ** 2 * c + t ** 3 * d;
}

/** A leaflet at parameter `t` of the stem, turned by `angleDeg` from the stem's direction. */
function drawLeaflet(t: number, angleDeg: number, length: number): string {
  const [x, y] = [evaluateCurve(STEM_XS, t), evaluateCurve(STEM_YS, t)];
  const [nextX, nextY] = [evaluateCurve(STEM_XS, t + 0.01), evaluateCurve(STEM_YS, t + 0.01)];
  const stemAngleDeg = (Math.atan2(nextY - y, nextX - x) * 180) / Math.PI;
  const mirrorScale = angleDeg < 0 ? -1 : 1;
  return `<path d="M0 0C.2 -.11 .6 -.05 1 -.12C.75 .14 .3 .2 0 0Z" transform="translate(${x} ${y})
    rotate(${stemAngleDeg + angleDeg}) scale(${length} ${length * mirrorScale})"/>`;
}

function drawMark({ frond, trail }: MarkColors, scale: number): string {
  const leaflets = Array.from({ length: LEAFLET_PAIR_COUNT }, (_, index) => {
    const fraction = index / LEAFLET_PAIR_COUNT;
    const t = 0.07 + 0.99 * fraction * (1.22 - 0.22 * fraction);
    const angleDeg = 80 - 26 * fraction;
    const length = 300 - 255 * fraction;
    return drawLeaflet(t, -angleDeg, length) + drawLeaflet(t, angleDeg, length);
  });
  const [stemBase, ...stemControls] = STEM_XS.map((x, index) => `${x} ${STEM_YS[index]}`);
  const center = CANVAS_SIZE / 2;
  return `<g transform="translate(${center} ${center}) scale(${scale}) translate(-455 -510)"
      fill="none" stroke-linecap="round">
    <path d="${TRAIL_PATH}" stroke="${trail}" stroke-width="34" stroke-dasharray="46 56"
      stroke-dashoffset="-44"/>
    <circle cx="325" cy="874" r="38" stroke="${trail}" stroke-width="30"/>
    <path d="M${stemBase}C${stemControls.join(' ')}" stroke="${frond}" stroke-width="22"/>
    <g fill="${frond}">${leaflets.join('')}${drawLeaflet(0.95, 0, 110)}</g>
  </g>`;
}

function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient><rect width="100%" height="100%" fill="url(#background)"/>`;
}

function writeImage(fileName: string, content: string, width = CANVAS_SIZE): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), image.asPng());
}

const appIcon = drawBackground('#388E3C', '#1B5E20') + drawMark(COLORS_ON_GREEN, 0.96);
writeImage('icon.png', appIcon);
writeImage('../../server/src/features/sharing/templates/logo.png', appIcon, 96);
writeImage('icon-dark.png', drawMark({ ...COLORS_ON_GREEN, frond: '#81C784' }, 0.96));
// Android masks an adaptive icon and a splash icon to a circle of about 60% of the canvas.
writeImage('adaptive-icon.png', drawMark(COLORS_ON_GREEN, 0.58));
writeImage('monochrome-icon.png', drawMark(SINGLE_COLOR, 0.58));
writeImage('notification-icon.png', drawMark(SINGLE_COLOR, 1.15), 96);
