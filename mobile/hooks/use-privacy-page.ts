import { useOpenPage } from './use-open-page';

/** Returns the function that opens the server's privacy page in the browser. */
export function usePrivacyPage(): () => void {
  const openPage = useOpenPage();
  return () => openPage('privacy');
}
