import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { httpApi } from './src/api/httpApi';
import { toast } from './src/components/toasts';
import { serverUrl } from './src/config/serverUrl';
import { NoSecureServerScreen } from './src/screens/auth/NoSecureServerScreen';
import { keepOfflineShell } from './src/services/offlineShell';

if (serverUrl.startsWith('https://')) {
  const api = httpApi(serverUrl);
  registerRootComponent(() => createElement(App, { api }));
  keepOfflineShell(() => toast.note('A new release is ready. Reload to use it.'));
} else {
  registerRootComponent(NoSecureServerScreen);
}
