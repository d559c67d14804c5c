import { createRequire } from 'node:module';
import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { errors, routes } from '@sekka/core/contract/index.js';
import * as z from 'zod';

const { version } = createRequire(import.meta.url)('../../package.json');

const BINARY = { type: 'string', format: 'binary' };
const UPLOAD = { type: 'object', properties: { file: BINARY }, required: ['file'] };
const Refusal = z
  .object({ error: z.looseObject({ code: z.enum(Object.keys(errors)), message: z.string() }) })
  .meta({ id: 'Refusal' });
const IdempotencyHeader = z.object({ 'Idempotency-Key': z.string().optional() });

const content = (schema, type = 'application/json') => ({ content: { [type]: { schema } } });

function operationOf(operationId, route) {
  const { method, path, auth, roles, summary, params, query, body, uploadBytes, response, produces } = route;
  return {
    operationId,
    method,
    summary,
    path: path.replace(/:(\w+)/g, '{$1}'),
    tags: [auth],
    description: roles && `Roles: ${[...new Set(['admin', ...roles])].join(', ')}`,
    security: auth === 'open' ? [] : [{ [auth]: [] }],
    request: {
      params,
      query,
      headers: method === 'get' ? undefined : IdempotencyHeader,
      body: uploadBytes ? content(UPLOAD, 'multipart/form-data') : body && content(body),
    },
    responses: {
      [route.status ?? 200]: { description: 'Done', ...(produces ? content(BINARY, produces) : content(response)) },
      default: { description: 'Refused; the message follows Accept-Language', ...content(Refusal) },
    },
  };
}

export function openApiDocument() {
  const registry = new OpenAPIRegistry();
  for (const kind of ['captain', 'platform', 'staff', 'operator']) {
    registry.registerComponent('securitySchemes', kind, { type: 'http', scheme: 'bearer' });
  }
  for (const [name, route] of Object.entries(routes)) registry.registerPath(operationOf(name, route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Sekka Captain', version },
  });
}
