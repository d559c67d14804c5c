import { createCaptainService } from './service.js';

export const needs = ['db', 'clock', 'bus', 'events'];

export const create = (services) => ({ service: createCaptainService(services) });
