import { ROUTES } from '@ospiva/contract';
import { Linking } from 'react-native';

import { useLanguage } from '@/i18n';
import { useRuntime } from '@/store/runtime';

/** Returns the function that opens the server's privacy page in the browser. */
export function usePrivacyPage(): () => void {
  const url = `${useRuntime().apiUrl}${ROUTES.getPrivacyPage.path}?language=${useLanguage()}`;
  return () => void Linking.openURL(url);
}
