import { allPages } from '@sekka/core/client/allPages.js';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api.js';

const onlyOpen = (areas) => areas.filter(({ open }) => open);

/** The open areas with their outlines, once they have been read. */
export const useOpenShapes = ({ enabled } = {}) =>
  useQuery({ queryKey: ['listAreas', 'shapes'], queryFn: () => allPages(api.listAreas), select: onlyOpen, enabled })
    .data;
