import { Captain } from './captain.js';

const deletion = { path: '/me/deletion', auth: 'captain', response: Captain };

export const routes = {
  requestDeletion: { ...deletion, method: 'post', summary: 'Ask for the account to be deleted' },
  withdrawDeletion: { ...deletion, method: 'delete', summary: 'Withdraw the deletion request' },
};
