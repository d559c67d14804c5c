import { brand, palettes } from './tokens.js';

const { orange, ink, white } = brand;
const { warning: amber, success: mint, info: lilac, accentText: peach } = palettes.dark;

const picture = (ground, subject) => ({
  ground,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">
    <circle cx="60" cy="62" r="56" fill="${white}" opacity="0.28"/>
    <path d="M15 14l2 7 7 2-7 2-2 7-2-7-7-2 7-2zM109 100l2 5 5 2-5 2-2 5-2-5-5-2 5-2z" fill="${white}"/>
    <g fill="none" stroke="${ink}" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round">${subject}</g>
  </svg>`,
});

const coin = (x, y) => `<rect x="${x}" y="${y}" width="44" height="13" rx="6" fill="${white}"/>`;

/** The pictures of the promotions. Each `ground` is the same in both themes, and light enough for near-black words. */
export const promotionArt = {
  clock: picture(
    orange,
    `<path d="M60 34v-9M86 42l6-7"/>
    <rect x="50" y="17" width="20" height="10" rx="4" fill="${amber}"/>
    <circle cx="60" cy="68" r="34" fill="${white}"/>
    <path d="M60 68V45a23 23 0 0 1 20 34z" fill="${amber}"/>
    <path d="M36 68h4M60 92v-4M43 51l3 3M43 85l3-3"/>`,
  ),
  gift: picture(
    lilac,
    `<path d="M60 46C52 22 34 24 37 36q3 9 23 10c8-24 26-22 23-10q-3 9-23 10z" fill="${orange}"/>
    <rect x="31" y="58" width="58" height="42" rx="6" fill="${white}"/>
    <rect x="25" y="46" width="70" height="17" rx="5" fill="${white}"/>
    <path d="M53 46h14v54H53z" fill="${orange}"/>`,
  ),
  helmet: picture(
    amber,
    `<path d="M22 68c0-26 17-42 39-42 20 0 34 13 37 32l3 24q1 14-13 14L34 90q-12-4-12-22z" fill="${orange}"/>
    <path d="M96 50H66q-11 0-11 10t11 12l34 4z" fill="${white}"/>
    <path d="M34 56q4-15 19-19M82 57l-5 9M88 85h4"/>
    <circle cx="43" cy="72" r="5" fill="${white}"/>`,
  ),
  coins: picture(
    mint,
    `${coin(18, 86)}${coin(22, 73)}${coin(18, 60)}${coin(22, 47)}
    <circle cx="77" cy="73" r="26" fill="${amber}"/>
    <path d="M77 60l4 8 9 1-6 7 1 9-8-4-8 4 1-9-6-7 9-1z" fill="${orange}"/>
    <path d="M42 36V20M35 27l7-7 7 7"/>`,
  ),
  fuel: picture(
    peach,
    `<path d="M74 62h5q5 0 5 6v14a7 7 0 0 0 14 0V50L87 38"/>
    <rect x="28" y="24" width="46" height="72" rx="8" fill="${white}"/>
    <rect x="37" y="33" width="28" height="17" rx="4" fill="${mint}"/>
    <path d="M51 60q9 11 9 16a9 8 0 0 1-18 0q0-5 9-16z" fill="${orange}"/>
    <rect x="22" y="92" width="58" height="9" rx="4" fill="${white}"/>`,
  ),
};
