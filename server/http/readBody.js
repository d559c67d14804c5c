import { promisify } from 'node:util';
import { LIMITS } from '@sekka/core/rules/limits.js';
import express from 'express';
import multer from 'multer';
import { Refusal } from '../kernel/refusal.js';

const tooLarge = (bytes) =>
  new Refusal('too_large', { limit: bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB` });

function jsonReader(limit) {
  const read = promisify(express.json({ limit, type: () => true }));
  return (request, response) =>
    read(request, response).catch((error) => {
      throw error.type === 'entity.too.large' ? tooLarge(limit) : new Refusal('malformed_json');
    });
}

const MULTIPART_OVERHEAD = 16 * 1024;

function uploadReader(limit) {
  const limits = { fileSize: limit, files: 1, fields: 10, fieldSize: 1024 };
  const read = promisify(multer({ limits }).single('file'));
  return async (request, response) => {
    if (request.headers['content-length'] > limit + MULTIPART_OVERHEAD) throw tooLarge(limit);
    await read(request, response).catch((error) => {
      throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge(limit) : new Refusal('file_required');
    });
    if (!request.file) throw new Refusal('file_required');
  };
}

/** A function that reads the route's body into `request.body` or `request.file`, or null if it takes none. */
export function bodyReaderFor(route) {
  if (route.uploadBytes) return uploadReader(route.uploadBytes);
  return route.body ? jsonReader(route.bodyBytes ?? LIMITS.jsonBytes) : null;
}
