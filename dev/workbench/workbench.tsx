import './workbench.css';

import type { ReplyOf } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

import { STORAGE_KEYS } from '@/constants/storage';

import { InboxPanel } from './inbox-panel';
import { browserDevice } from '../browser/device';
import { ADMINISTRATOR_EMAIL, LOGINS } from '../town/logins';

/** The app in a phone-sized frame, with the demo logins and the inbox beside it. */
export function Workbench({ apiUrl }: { apiUrl: string }): ReactNode {
  const [launch, setLaunch] = useState(0);

  const signInAs = async (login?: string): Promise<void> => {
    const response = login && (await fetch(`${apiUrl}/dev/logins/${login}`, { method: 'POST' }));
    const session = response && ((await response.json()) as ReplyOf<'signIn'>);
    sessionStorage.clear();
    if (session) {
      const { user, ...tokens } = session;
      await browserDevice.tokenStore.write(tokens);
      await browserDevice.cacheStorage.setItem(STORAGE_KEYS.user, JSON.stringify(user));
    }
    flushSync(() => setLaunch((count) => count + 1));
  };

  return (
    <div className="workbench">
      <iframe key={launch} title="Ospiva" src="/" allow="camera; geolocation" />
      <aside>
        <h2>Demo logins</h2>
        <p>Each browser tab keeps its own login, so open one tab for each role.</p>
        {Object.entries(LOGINS).map(([login, { title, name, email }]) => (
          <button key={login} onClick={() => void signInAs(login)}>
            <strong>{title}</strong> · {name}
            <small>{email}</small>
          </button>
        ))}
        <button onClick={() => open(`${apiUrl}/dev/logins/administrator`)}>
          <strong>Administrator</strong> · the back office, in a new tab
          <small>{ADMINISTRATOR_EMAIL}</small>
        </button>
        <button onClick={() => void signInAs()}>
          <strong>New install</strong>
          <small>Sign in with any address, and read the code below</small>
        </button>
        <InboxPanel apiUrl={apiUrl} />
      </aside>
    </div>
  );
}
