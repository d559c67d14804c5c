import sharp from 'sharp';

const INK = '#33415C';
const bar = (x, y, width) =>
  `<rect x="${x}" y="${y}" width="${width}" height="20" rx="10" fill="${INK}" opacity=".3"/>`;
const bars = (x, ...widths) => widths.map((width, row) => bar(x, 250 + row * 48, width)).join('');
const words = (text, y, size, fill) =>
  `<text x="450" y="${y}" font-family="sans-serif" font-weight="bold" font-size="${size}" fill="${fill}" text-anchor="middle">${text}</text>`;

const figure = (x, y, scale) =>
  `<g transform="translate(${x} ${y}) scale(${scale})"><rect width="180" height="200" rx="14" fill="#CFDDEE"/>
   <circle cx="90" cy="78" r="40" fill="${INK}"/><path d="M22 200a68 70 0 0 1 136 0z" fill="${INK}"/></g>`;

const card = (paper, title, content) =>
  `<rect width="900" height="675" fill="#6B5B4D"/><rect x="70" y="95" width="760" height="485" rx="32" fill="${paper}"/>
   ${words(title, 180, 40, INK)}${content}${words('SAMPLE', 535, 72, '#B91C1C')}`;

const stripes = Array.from(
  { length: 40 },
  (_, at) => `<rect x="${132 + at * 16}" y="355" width="${3 + ((at * 7) % 9)}" height="90" fill="${INK}"/>`,
).join('');

const DRAWINGS = {
  id_front: card('#F3EBD8', 'ID, FRONT', figure(130, 230, 1) + bars(350, 410, 330, 380, 240)),
  id_back: card('#F3EBD8', 'ID, BACK', bars(130, 640, 420) + stripes),
  vehicle_licence: card('#DDEFE4', 'VEHICLE LICENCE', bars(130, 640, 480, 560, 300)),
  receipt: card('#FFFFFF', 'RECEIPT', bars(130, 640, 300, 480, 380)),
  parcel: `<rect width="900" height="675" fill="#D9D2C5"/><rect x="270" y="200" width="360" height="390" rx="18" fill="#B98A55"/>
    <path d="M370 230v-60a80 80 0 0 1 160 0v60" fill="none" stroke="#6B5B4D" stroke-width="18"/>${words('SAMPLE', 430, 72, '#FFFFFF')}`,
  personal_photo: `<rect width="900" height="675" fill="#CFDDEE"/>${figure(153, 15, 3.3)}${words('SAMPLE', 620, 72, '#FFFFFF')}`,
};

/** A JPEG of a document or a parcel that nobody could take for a real one. */
export const drawDocument = (kind) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="675">${DRAWINGS[kind]}</svg>`))
    .jpeg()
    .toBuffer();
