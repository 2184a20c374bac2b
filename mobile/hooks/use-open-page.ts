import { PAGE_PATHS, type PageName } from '@ospiva/contract';
import { Linking } from 'react-native';

import { useLanguage } from '@/i18n';
import { useRuntime } from '@/store/runtime';

/** Returns the function that opens one of the server's public pages in the browser. */
export function useOpenPage(): (page: PageName) => void {
  const { apiUrl } = useRuntime();
  const language = useLanguage();
  return (page) => void Linking.openURL(`${apiUrl}${PAGE_PATHS[page]}?language=${language}`);
}
