import { createCaptainService } from './service.js';

export const needs = ['db', 'clock', 'bus'];

export const create = (services) => ({ service: createCaptainService(services) });
