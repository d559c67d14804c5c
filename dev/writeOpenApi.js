import { writeFileSync } from 'node:fs';
import { openApiDocument } from '@sekka/server/features/health/openApi.js';

// One line for each path keeps the file small, and a diff shows which routes changed.
const text = JSON.stringify(openApiDocument()).replace(/"\/[^"]*":\{"(get|post|put|patch|delete)"/g, '\n$&');
writeFileSync(new URL('../openapi.json', import.meta.url), `${text}\n`);
