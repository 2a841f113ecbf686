import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

/** Long enough for the window that opened a popup to take its link and close it. */
const HANDOVER_MS = 3000;

export const returnAddress = () => Linking.createURL('signed-in');

/** Shows the sign-in page. Gives the link it returned by, or null if it was closed first. */
export const openSignInPage = async (url: string) => {
  const result = await WebBrowser.openAuthSessionAsync(url, returnAddress(), {
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? result.url : null;
};

/**
 * Watches for return links outside the browser call: Android reports the page closed before its
 * link arrives, and may stop the app while the person fetches the code from their mail.
 */
export const watchReturnLinks = (onLink: (url: string) => void) => {
  const inPopup = WebBrowser.maybeCompleteAuthSession().type === 'success';
  const readLaunchLink = () => void Linking.getInitialURL().then((url) => url && onLink(url));
  const timer = setTimeout(readLaunchLink, inPopup ? HANDOVER_MS : 0);
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};
