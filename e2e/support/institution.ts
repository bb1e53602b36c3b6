import { randomUUID } from 'node:crypto';
import { createHttpApi } from '../../src/services/api/httpApi';
import type { PhoneEntryValues } from '../../src/services/api/types';
import type { Servers } from './servers';

/** A new institution on the test server. Its methods write as another device does. */
export const seedInstitution = async (
  servers: Servers,
  entries: PhoneEntryValues[] = [],
  name?: string,
) => {
  const login = await servers.createInstitution(name);
  const api = createHttpApi(servers.apiUrl);
  const { token } = await api.signIn(login);
  for (const entry of entries) {
    await api.createEntry(token, { ...entry, id: randomUUID() });
  }

  const getEntry = async (label: string) => {
    const list = await api.listEntries(token);
    return list.entries.find(entry => entry.label === label)!;
  };

  return {
    login,
    async updateEntry(label: string, changes: Partial<PhoneEntryValues>) {
      const entry = await getEntry(label);
      await api.updateEntry(token, entry.id, { ...entry, ...changes });
    },
    async deleteEntry(label: string) {
      await api.deleteEntry(token, (await getEntry(label)).id);
    },
  };
};
