import { lazy } from 'react';
import { registry } from '../pages/registry.js';

export const GROUPS = ['live', 'fleet', 'money', 'content', 'admin'];

/** The registry in the order of the navigation. */
export const pages = registry
  .map((page) => ({ ...page, Content: lazy(async () => ({ default: (await page.load()).Page })) }))
  .sort((a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) || a.rank - b.rank);
