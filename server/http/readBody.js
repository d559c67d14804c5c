import { promisify } from 'node:util';
import { LIMITS } from '@sekka/core/rules/limits.js';
import express from 'express';
import multer from 'multer';
import { Refusal } from '../kernel/refusal.js';

const tooLarge = (bytes) =>
  new Refusal('too_large', { limit: bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB` });

const MULTIPART_OVERHEAD = 16 * 1024;

function jsonReader(limit) {
  const read = promisify(express.json({ limit, strict: false, type: () => true }));
  return (request, response) =>
    read(request, response).catch((error) => {
      throw error.type === 'entity.too.large' ? tooLarge(limit) : new Refusal('malformed_json');
    });
}

function uploadReader(limit) {
  const limits = { fileSize: limit, files: 1, fields: 10, fieldSize: 1024 };
  const read = promisify(multer({ limits }).single('file'));
  return async (request, response) => {
    await read(request, response).catch((error) => {
      throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge(limit) : new Refusal('file_required');
    });
    if (!request.file) throw new Refusal('file_required');
  };
}

/** Both parsers read an oversized body to its end before they say so. This refuses at the byte that passes the limit. */
function refusingEarly(readerOf, limit, overhead = 0) {
  const read = readerOf(limit);
  return (request, response) =>
    new Promise((resolve, reject) => {
      if (request.headers['content-length'] > limit + overhead) throw tooLarge(limit);
      read(request, response).then(resolve, reject);
      let bytes = 0;
      request.on('data', function count(chunk) {
        bytes += chunk.length;
        if (bytes <= limit + overhead) return;
        request.off('data', count);
        reject(tooLarge(limit));
      });
    });
}

/** A function that reads the route's body into `request.body` or `request.file`, or null if it takes none. */
export function bodyReaderFor(route) {
  if (route.uploadBytes) return refusingEarly(uploadReader, route.uploadBytes, MULTIPART_OVERHEAD);
  return route.body ? refusingEarly(jsonReader, route.bodyBytes ?? LIMITS.jsonBytes) : null;
}
