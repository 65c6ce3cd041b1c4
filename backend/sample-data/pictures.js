import sharp from 'sharp';
import { prepareUpload } from '../resources/media/pictures.js';

const STEEL = 'fill="#e7e5e4" stroke="#a8a29e" stroke-width="6"';
const CURRIES = ['#eab308', '#c2410c', '#4d7c0f', '#fef3c7', '#92400e'];

const bowl = (x, y, colour, radius = 52) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" ${STEEL}/><circle cx="${x}" cy="${y}" r="${radius - 12}" fill="${colour}"/>
   <circle cx="${x - 8}" cy="${y - 6}" r="5" fill="#365314"/><circle cx="${x + 10}" cy="${y + 8}" r="4" fill="#365314"/>`;

const roti = (x, y) =>
  `<circle cx="${x}" cy="${y}" r="82" fill="#e9c98f" stroke="#c99a52" stroke-width="4"/>
   <g fill="#a9712f"><circle cx="${x - 28}" cy="${y - 20}" r="7"/><circle cx="${x + 24}" cy="${y + 4}" r="9"/><circle cx="${x - 6}" cy="${y + 38}" r="6"/></g>`;

function thaliBowl(colour, at) {
  const angle = Math.PI * (1.06 + 0.22 * at);
  return bowl(400 + 182 * Math.cos(angle), 300 + 182 * Math.sin(angle), colour);
}

const DISHES = [
  `<rect width="800" height="600" fill="#d9f99d"/><circle cx="400" cy="300" r="262" ${STEEL}/>
   ${CURRIES.map(thaliBowl).join('')}${roti(318, 400)}${roti(340, 412)}
   <circle cx="488" cy="380" r="76" fill="#fff" stroke="#d6d3d1" stroke-width="4" stroke-dasharray="6 8"/>`,
  `<rect width="800" height="600" fill="#fde68a"/><rect x="60" y="90" width="680" height="420" rx="90" fill="#4d7c0f"/>
   <path d="M60 300H740" stroke="#84cc16" stroke-width="6"/>
   <rect x="120" y="335" width="560" height="110" rx="55" fill="#d99a3d" stroke="#a9712f" stroke-width="5"/>
   ${bowl(240, 200, CURRIES[1], 68)}${bowl(400, 200, CURRIES[3], 68)}${bowl(560, 200, '#a3e635', 68)}`,
  `<rect width="800" height="600" fill="#fed7aa"/><rect x="70" y="275" width="460" height="50" rx="25" fill="#57534e"/>
   <circle cx="300" cy="300" r="185" fill="#44403c"/><circle cx="300" cy="300" r="160" fill="${CURRIES[1]}"/>
   <g fill="#fef3c7"><rect x="220" y="220" width="52" height="52" rx="10"/><rect x="320" y="250" width="52" height="52" rx="10"/><rect x="245" y="330" width="52" height="52" rx="10"/><rect x="340" y="345" width="44" height="44" rx="10"/></g>
   ${roti(650, 400)}${roti(665, 425)}${bowl(650, 170, CURRIES[3], 64)}`,
];

const ID_CARD = `<rect width="800" height="600" fill="#e5e7eb"/><rect x="60" y="90" width="680" height="420" rx="28" fill="#fff"/>
  <text x="400" y="175" font-family="sans-serif" font-size="46" text-anchor="middle" fill="#991b1b">SAMPLE, NOT A REAL ID</text>
  <g fill="#9ca3af"><circle cx="200" cy="300" r="52"/><path d="M110 450a90 85 0 0 1 180 0z"/>
  <rect x="350" y="260" width="320" height="26" rx="13"/><rect x="350" y="330" width="230" height="26" rx="13"/><rect x="350" y="400" width="280" height="26" rx="13"/></g>`;

async function asUpload(shapes, isDocument) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${shapes}</svg>`;
  return prepareUpload(await sharp(Buffer.from(svg)).png().toBuffer(), { isDocument });
}

/** A thali, a dosa and a curry, ready for `addMedia`. */
export const drawDishes = () => Promise.all(DISHES.map((dish) => asUpload(dish, false)));

export const drawIdCard = () => asUpload(ID_CARD, true);
