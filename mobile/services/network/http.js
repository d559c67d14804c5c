import { createTransport } from '@sekka/core/client/transport.js';
import { APP_VERSION_HEADER } from '@sekka/core/contract/general.js';
import { SECOND } from '@sekka/core/rules/time.js';
import axios from 'axios';

/** The shared transport on this phone. Each answer also sets the clock. */
export function createHttp({ adapters, clock, i18n }) {
  const { apiUrl, appVersion } = adapters.settings;
  const transport = createTransport({
    axios: axios.create({ baseURL: apiUrl, adapter: adapters.http, headers: { [APP_VERSION_HEADER]: appVersion } }),
    timeoutMs: 15 * SECOND,
    uploadTimeoutMs: 120 * SECOND,
    language: () => i18n.language,
    wordsFor: (code) => i18n.t(`shell:errors.${code}`),
    formPart: (name) => adapters.files.formPart(name),
  });
  transport.onAnswered(({ serverTime, sentAt }) => clock.sync(serverTime, performance.now() - sentAt));
  return transport;
}
