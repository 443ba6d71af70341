import { onlineManager } from '@tanstack/react-query';
import { AxiosError, getAdapter } from 'axios';
import { client } from '../../services/client';

const ERROR_REPLIES = {
  'server error': { status: 500, data: '' },
  'full disk': {
    status: 507,
    data: { error: { code: 'disk_full', message: 'The disk is full.' } },
  },
};

type Fault = keyof typeof ERROR_REPLIES | 'lost reply';

const send = getAdapter('http');
let offline = false;
let faults: { request: string | RegExp; fault: Fault }[] = [];

client.defaults.proxy = false;
client.defaults.adapter = async (config) => {
  if (offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const planned = faults.find(
    ({ request }) => `${config.method?.toUpperCase()} ${config.url}`.search(request) === 0
  );
  if (!planned) return send(config);
  faults = faults.filter((other) => other !== planned);
  if (planned.fault !== 'lost reply') {
    const response = { ...ERROR_REPLIES[planned.fault], statusText: '', headers: {}, config };
    throw new AxiosError('Server error', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  await send(config);
  throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
};

/** The app's connection to the server. An account's `api` is not affected. */
export const network = {
  goOffline() {
    offline = true;
    onlineManager.setOnline(false);
  },
  restore() {
    offline = false;
    faults = [];
    onlineManager.setOnline(true);
  },
  /** Spoils the next request that starts with, say, `POST /properties`. A lost reply does its work. */
  failNext(request: string | RegExp, fault: Fault) {
    faults.push({ request, fault });
  },
};
