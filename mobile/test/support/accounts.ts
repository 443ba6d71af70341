import { create } from 'axios';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export const freshEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export interface AccountOptions {
  /** Null leaves the account at Role choice. */
  role?: 'landlord' | 'tenant' | null;
  name?: string;
}

/** Calls the server as one account. Each call resolves to the reply's body, or throws a refusal. */
function apiClient(baseURL: string, token?: string) {
  const http = create({ baseURL, proxy: false, validateStatus: null });
  const call = (method: string) => async (url: string, data?: unknown) => {
    const headers = {
      Authorization: token && `Bearer ${token}`,
      ...(data === undefined && { 'Content-Type': false }),
    };
    const reply = await http.request({ method, url, data, headers });
    if (reply.status < 400) return reply.data;
    throw new Error(`${method} ${url}: ${reply.status} ${JSON.stringify(reply.data)}`);
  };
  return { get: call('GET'), post: call('POST'), patch: call('PATCH'), delete: call('DELETE') };
}

export async function createAccountOn(
  serverUrl: string,
  { role = 'landlord', name = 'Asha Rai' }: AccountOptions = {}
) {
  const email = freshEmail();
  const session = await apiClient(serverUrl).post('/auth/signup', {
    email,
    password: PASSWORD,
    display_name: name,
  });
  const api = apiClient(serverUrl, session.token);
  const profile = role ? await api.patch('/profile', { active_role: role }) : session.profile;
  return { email, token: session.token as string, profile, api };
}

export type Account = Awaited<ReturnType<typeof createAccountOn>>;
