import { MutationCache, QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
});

export async function call(method, url, data, token) {
  const headers = { 'Accept-Language': 'en', Authorization: token && `Bearer ${token}` };
  const reply = await axios({ method, url, data, headers, validateStatus: null });
  if (reply.status >= 400)
    throw new Error(reply.data.error?.message ?? 'The server is not answering. See the terminal.');
  return reply.data;
}

export async function callAsPlatform(method, url, data) {
  const { platformKey } = await call('get', '/dev/logins');
  return call(method, url, data, platformKey);
}

/** Signs in each time, since a move of the clock may have expired the last token. */
export async function callAsStaff(method, url, data) {
  const { staff } = await call('get', '/dev/logins');
  const { accessToken } = await call('post', '/ops/sign-in', staff);
  return call(method, url, data, accessToken);
}

/** What the server has at `url`, read again every `everyMs` and after each action. Undefined until it is known. */
export const useServer = (url, everyMs = false) =>
  useQuery({ queryKey: [url], queryFn: () => call('get', url), enabled: Boolean(url), refetchInterval: everyMs }).data;

export const useAreaOf = (captain) => useServer(captain?.areaId && `/areas/${captain.areaId}`);
export const useConfig = () => useServer('/config', 10_000);
