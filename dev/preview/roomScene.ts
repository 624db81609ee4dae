export const SCENE_SIZE = { width: 1200, height: 1600 };

const RADIATOR_FINS = Array.from(
  { length: 11 },
  (_, finIndex) => `<rect x="${148 + finIndex * 10}" y="222" width="8" height="54" rx="4"/>`,
).join('');
const FLOOR_JOINTS = Array.from(
  { length: 13 },
  (_, jointIndex) => `M${40 + jointIndex * 22} 300L${-70 + jointIndex * 42} 400`,
).join('');

const ROOM_MARKUP = `
  <linearGradient id="wall" x2="1" y2="1"><stop stop-color="#D9D2C5"/><stop offset="1" stop-color="#F1ECE2"/></linearGradient>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FC1EE"/><stop offset="1" stop-color="#E6F2FB"/></linearGradient>
  <radialGradient id="stain"><stop stop-color="#8A7148" stop-opacity=".55"/><stop offset="1" stop-color="#8A7148" stop-opacity="0"/></radialGradient>
  <path d="M0 0h300v400H0z" fill="url(#wall)"/>
  <path d="M0 300h300v100H0z" fill="#B98A5A"/>
  <path d="${FLOOR_JOINTS}" stroke="#94693E" stroke-width=".8"/>
  <path d="M0 0l40 34v266L0 337z" fill="#C5BDAE"/>
  <path d="M0 0h300v34H40z" fill="#F7F4EE"/>
  <path d="M0 326l40-35h260v9H40L0 337z" fill="#FBFAF7"/>
  <path d="M150 318h108l34 62H140z" fill="#FFF6DF" opacity=".22"/>
  <path d="M140 68h124v134H140z" fill="#FFF"/>
  <path d="M147 75h110v120H147z" fill="url(#sky)"/>
  <path d="M147 195v-32l18-13 18 13v8h16v-26h30v18l14-10 14 10v32z" fill="#A5B5C6"/>
  <path d="M202 72v126M144 110h116" stroke="#FFF" stroke-width="6"/>
  <path d="M134 202h136v6H134z" fill="#E3DED4"/>
  <g fill="#FFF" stroke="#CFC9BD" stroke-width=".7">${RADIATOR_FINS}</g>
  <path d="M256 230h10v61" fill="none" stroke="#B9B4AA" stroke-width="3"/>
  <ellipse cx="72" cy="62" rx="44" ry="30" fill="url(#stain)"/>
  <path d="M78 84l7 17-5 12 10 19-3 15 9 21m-6-36l13 6 5 11" fill="none" stroke="#5F574A" stroke-width="1.1"/>
  <rect x="76" y="252" width="18" height="18" rx="3" fill="#FFF"/>
  <circle cx="85" cy="261" r="6" fill="#E6E2DA"/>
  <path d="M82.500 261h.1m4.900 0h.1" stroke="#444" stroke-width="1.8" stroke-linecap="round"/>`;

/** The whole room, the cracked wall, and the radiator. */
const VIEW_BOXES = ['0 0 300 400', '24 24 120 160', '124 150 162 216'];

/** Returns an SVG data URI of a drawn room. Consecutive values of `shotIndex` show different parts of it. */
export function createSceneUri(shotIndex: number): string {
  const viewBox = VIEW_BOXES[shotIndex % VIEW_BOXES.length] ?? '';
  const { width, height } = SCENE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${ROOM_MARKUP}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
