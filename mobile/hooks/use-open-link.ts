import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

/** Hands a link to the app that takes it. It fails on a phone that has none. */
export function useOpenLink(): { open(url: string): void; failed: boolean } {
  const opening = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  return { open: opening.mutate, failed: opening.isError };
}
