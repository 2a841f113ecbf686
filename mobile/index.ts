import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { httpApi } from './src/api/httpApi';
import { toast } from './src/components/toasts';
import { serverUrl } from './src/config/serverUrl';
import { NoSecureServerScreen } from './src/screens/auth/NoSecureServerScreen';
import { keepOfflineShell } from './src/services/offlineShell';
import { useUnsavedForms } from './src/store/unsavedForms';

if (serverUrl.startsWith('https://')) {
  const api = httpApi(serverUrl);
  registerRootComponent(() => createElement(App, { api }));
  keepOfflineShell({
    onNewRelease: () => toast.note('A new release is ready. Reload to use it.'),
    hasUnsavedForm: () => useUnsavedForms.getState() > 0,
  });
} else {
  registerRootComponent(NoSecureServerScreen);
}
