export { useApiForm } from './useApiForm.js';
export { useApiMutation } from './useApiMutation.js';
export { useApiQuery, usePagedQuery } from './useApiQuery.js';
export { useAreas, useAreaShape } from './useAreas.js';
export { useFormat, useNow } from './useFormat.js';
export { useFrame } from './useFrame.js';
export { useStaff } from './useStaff.js';
export { useOpen, useUrlParam } from './useUrlParam.js';
