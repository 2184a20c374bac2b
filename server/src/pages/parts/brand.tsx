import type { ReactElement } from 'react';

export function Mark(): ReactElement {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" color="#035DF9" aria-hidden>
      <rect width="48" height="48" rx="13" fill="currentColor" />
      <path
        d="M14 39a2 2 0 0 1-2-2v-7a3 3 0 0 0 0-6v-3a12 12 0 0 1 24 0v3a3 3 0 0 0 0 6v7a2 2 0 0 1-2 2z"
        fill="white"
      />
      <path
        d="M28 20.5l-8 11M19.1 21.8a0.7 0.7 0 1 0 0-0.01M27.5 30.2a0.7 0.7 0 1 0 0-0.01"
        stroke="currentColor"
        strokeWidth="2.6"
        strokeLinecap="round"
      />
    </svg>
  );
}

export function Brand(): ReactElement {
  return (
    <span className="brand">
      <Mark />
      Ospiva
    </span>
  );
}
