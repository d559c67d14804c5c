import { parseArgs } from 'node:util';
import { deliverOnBadLine } from './badLine.js';
import { queueAlone } from './drivers.js';

const option = (value) => ({ type: 'string', default: value });
const { values } = parseArgs({ options: { deliveries: option('10000'), seed: option('1') } });

const met = await deliverOnBadLine(queueAlone, { deliveries: Number(values.deliveries), seed: Number(values.seed) });
console.log(`${values.deliveries} deliveries arrived whole. Requests by fault: ${JSON.stringify(met)}`);
