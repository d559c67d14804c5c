import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { settle } from '../../test/browser/screenChecks.js';
import { drawFrame, drawPoster, spotlight, tapMark } from './frames.js';

const FPS = 15;
const MOVING_FRAMES = 5;
const ENCODING = `-vf fps=${FPS} -c:v libx264 -profile:v main -pix_fmt yuv420p -crf 28 -g 150 -movflags +faststart`;

/** Long enough for a slow reader to finish and then look at the screen. */
const secondsToRead = (text) => 1.2 + text.split(' ').length * 0.36;

/**
 * Films `app` a frame at a time, so that the pace comes from the captions and not from how fast this machine is.
 * `scratchFile(name)` is where frames wait, and `output` is the path of the video and its poster, less the ending.
 */
export function createFilm({ app: { page }, drawCaption, scratchFile, output }) {
  const playlist = [];
  let caption;

  async function addFrame(seconds, screen, marks) {
    const name = `${playlist.length}.png`;
    await drawFrame({ screen, marks, caption }, scratchFile(name));
    playlist.push(`file ${name}\nduration ${seconds}`);
  }

  /** Scrolls, on film, until `target` is in the middle of the screen, unless all of it already shows. */
  async function scrollTo(target) {
    const slide = await target.evaluateHandle((element) => {
      let box = element.parentElement;
      while (box && getComputedStyle(box).overflowY !== 'auto') box = box.parentElement;
      const [own, frame] = [element, box].map((each) => each?.getBoundingClientRect());
      if (!box || (own.top >= frame.top && own.bottom <= frame.bottom)) return null;
      return { box, from: box.scrollTop, by: (own.top + own.bottom - frame.top - frame.bottom) / 2 };
    });
    if (await slide.evaluate((plan) => !plan)) return;
    for (let step = 1; step <= MOVING_FRAMES; step++) {
      await slide.evaluate(({ box, from, by }, share) => (box.scrollTop = from + by * share), step / MOVING_FRAMES);
      await addFrame(1 / FPS, await page.screenshot());
    }
  }

  async function look(target) {
    await target?.waitFor();
    await settle(page);
    if (target) await scrollTo(target);
    return { screen: await page.screenshot(), box: await target?.boundingBox() };
  }

  return {
    /** Shows a caption, with a spotlight on `target` if there is one. */
    async say(text, target) {
      caption = await drawCaption(text);
      const { screen, box } = await look(target);
      await addFrame(0.6, screen);
      await addFrame(secondsToRead(text) - 0.6, screen, box && spotlight(box));
    },

    async tap(target) {
      await target.waitFor();
      await scrollTo(target);
      await target.click({ trial: true });
      const { screen, box } = await look(target);
      await addFrame(0.7, screen);
      await addFrame(0.4, screen, tapMark(box, 0));
      for (let step = 1; step <= MOVING_FRAMES; step++)
        await addFrame(1 / FPS, screen, tapMark(box, step / MOVING_FRAMES));
      await target.click();
    },

    takePoster: async () => drawPoster((await look()).screen, `${output}.jpg`),

    async finish() {
      // ffmpeg ignores the duration of the last entry.
      await writeFile(scratchFile('frames.txt'), [...playlist, `file ${playlist.length - 1}.png`].join('\n'));
      const input = ['-y', '-f', 'concat', '-i', scratchFile('frames.txt')];
      await promisify(execFile)('ffmpeg', [...input, ...ENCODING.split(' '), `${output}.mp4`]);
    },
  };
}
