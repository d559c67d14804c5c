import { createCaptainService } from './service.js';

export const captains = (services) => ({ service: createCaptainService(services) });
