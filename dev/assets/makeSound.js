// Synthesises the offer sound with ffmpeg: node dev/assets/makeSound.js
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const RATE = 22050;
const SECONDS = 2;

// A rising call, played twice. It lies between 1 and 4 kHz: above engine noise, and where a small speaker is loudest.
const CALL = [
  { at: 0, hertz: 1175, decay: 12 },
  { at: 0.12, hertz: 1568, decay: 12 },
  { at: 0.24, hertz: 1976, decay: 12 },
  { at: 0.4, hertz: 2349, decay: 7 },
];
const notes = [0, 0.8].flatMap((start) => CALL.map((note) => ({ ...note, at: start + note.at })));

function chime({ at, hertz, decay }, time) {
  const age = time - at;
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  return Math.min(1, age / 0.004) * Math.exp(-decay * age) * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
}

// tanh makes it louder without the crackle of clipping.
const samples = Float32Array.from({ length: RATE * SECONDS }, (_, index) => {
  const mixed = notes.reduce((sum, note) => sum + chime(note, index / RATE), 0);
  return 0.85 * Math.tanh(1.4 * mixed);
});

// Android and the app's own player take the MP3. An iOS notification plays no MP3, so it gets linear PCM.
const encodings = { 'offer.mp3': ['-b:a', '64k'], 'offer.wav': ['-c:a', 'pcm_s16le'] };

for (const [name, encoding] of Object.entries(encodings)) {
  const file = fileURLToPath(new URL(`../../mobile/assets/sounds/${name}`, import.meta.url));
  const source = ['-f', 'f32le', '-ar', String(RATE), '-ac', '1', '-i', '-'];
  execFileSync('ffmpeg', ['-y', '-v', 'error', ...source, ...encoding, '-bitexact', file], { input: samples });
}
