import { stripInvisible } from '@ospiva/contract';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

export interface Search {
  typed: string;
  setTyped(text: string): void;
  /** What to send: the text once typing has paused, or nothing when it is blank. */
  q: string | undefined;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(stripInvisible(typed).trim(), 250);
  return { typed, setTyped, q: settled || undefined };
}
