import { sampleApi } from '@outgate/dev/sampleYard/sampleApi.ts';
import { App } from '@outgate/mobile/App';
import { httpApi } from '@outgate/mobile/src/api/httpApi';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

// `npm run dev:memory` names a page on which to pick a person; `npm run dev` names a server.
const signInPage = process.env.EXPO_PUBLIC_PERSON_PICKER;
const api = signInPage
  ? sampleApi({ signInPage, newId: randomUUID })
  : httpApi(String(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { api }));
