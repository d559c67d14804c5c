import { routes as photos } from '../media.js';

export const routes = {
  opsGetPhoto: {
    ...photos.getPhoto,
    path: '/ops/media/:fileKey',
    auth: 'staff',
    roles: ['support'],
    summary: "A captain's photo or document. Each view of a document is audited",
  },
};
