import axios from 'axios';
import type { Api, Contact } from './Api';
import { httpYardApi } from './httpYardApi';
import { createTransport } from './transport';

/** The `Api` of the Outgate server at this address. */
export const httpApi = (serverUrl: string): Api => {
  const listeners = new Set<(contact: Contact) => void>();
  const transport = createTransport(serverUrl, (contact) => {
    for (const listener of listeners) listener(contact);
  });

  return {
    healthUrl: `${serverUrl}/health`,
    signInUrl: (params) => axios.getUri({ baseURL: serverUrl, url: '/sign-in', params }),
    openSession: (data) => transport.json({ method: 'POST', url: '/auth/session', data }),
    actAs: (token) => httpYardApi(transport, token),
    observe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};
