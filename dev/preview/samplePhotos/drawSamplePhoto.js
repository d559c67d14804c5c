import { createBrush } from './brush.js';
import { SCENES } from './scenes.js';
import { STAMP, stampCellsOf } from './stamp.js';

const WIDTH = 1280;
const HEIGHT = 960;
// Steps of the golden angle keep each photo's hue far from those of the last few.
const HUE_STEP = 137.5;

function holdAskew(context, number) {
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.rotate(Math.sin(number * 2.4) * 0.035);
  context.scale(1.06, 1.06);
  context.translate(-WIDTH / 2, -HEIGHT / 2);
}

function darkenCorners(context) {
  const light = context.createRadialGradient(560, 380, 240, WIDTH / 2, HEIGHT / 2, 860);
  light.addColorStop(0, '#fff4d614');
  light.addColorStop(1, '#00000066');
  context.fillStyle = light;
  context.fillRect(0, 0, WIDTH, HEIGHT);
}

/** What the camera would give for a scene. No two numbers give the same picture. */
export async function drawSamplePhoto({ scene, number }) {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const brush = createBrush(context);
  const tint = (saturation, lightness) => `hsl(${(number * HUE_STEP) % 360} ${saturation}% ${lightness}%)`;

  holdAskew(context, number);
  SCENES[scene](brush, { number, tint });
  context.resetTransform();
  darkenCorners(context);

  const cell = WIDTH * STAMP.cellShare;
  stampCellsOf(number).forEach((isLit, index) => brush.box(index * cell, 0, cell, cell, isLit ? '#fff' : '#000'));

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return { uri: URL.createObjectURL(blob), width: WIDTH, height: HEIGHT };
}
