import { fileURLToPath } from 'node:url';
import express from 'express';

const BUILD = fileURLToPath(new URL('../../console/dist', import.meta.url));

/** The operations console's build. Its own router reads the path, so every page is index.html. */
export function consolePages() {
  return express
    .Router()
    .use('/assets', express.static(`${BUILD}/assets`, { immutable: true, maxAge: '1y' }))
    .use(express.static(BUILD))
    .get(/^[^.]*$/, (_request, response, next) =>
      response.sendFile('index.html', { root: BUILD }, (error) => error && next()),
    );
}
