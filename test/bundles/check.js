import assert from 'node:assert/strict';
import path from 'node:path';
import { type } from '@sekka/core/design/tokens.js';
import { exportBundle } from './exportBundle.js';

const ANDROID_LIMIT_MB = 5.8;
const NOT_FOR_A_PHONE =
  /^(dev|test|bench|server|console)\/|^(mobile|core)\/.*\.test\.js$|^node_modules\/(react-native-web|react-dom)\//;

const weights = [...new Set(Object.values(type).map(({ weight }) => weight))];
const FONTS = [
  ...['Alexandria', 'Montserrat'].flatMap((family) => weights.map((weight) => `${family}_${weight}`)),
  'Ionicons',
];

async function check(platform) {
  const { sources, bytecodeMb } = await exportBundle(platform);
  const matching = (pattern) => sources.filter((source) => pattern.test(source));
  const namesOf = (pattern) => matching(pattern).map((source) => /^[^_.]+(_\d+)?/.exec(path.basename(source))[0]);

  assert.ok(sources.includes('mobile/index.js'), 'The source map does not name files from the root of the project');
  assert.deepEqual(matching(NOT_FOR_A_PHONE), []);
  assert.deepEqual(namesOf(/\.[ot]tf$/).sort(), FONTS.sort());
  assert.deepEqual(namesOf(/vector-icons\/build\/[A-Z]\w+\.js$/), ['Ionicons']);

  const size = bytecodeMb ? `${bytecodeMb.toFixed(2)} MB of bytecode` : 'no Hermes compiler for this machine';
  console.log(`${platform}: ${size}, ${FONTS.length} fonts, ${sources.length} modules, none from dev/ or test/`);
  if (platform === 'android') {
    assert.ok(bytecodeMb > 0, 'The size was not measured. Run this check on x64 Linux, macOS or Windows.');
    assert.ok(bytecodeMb <= ANDROID_LIMIT_MB, `The limit is ${ANDROID_LIMIT_MB} MB`);
  }
}

await Promise.all(['android', 'ios'].map(check));
