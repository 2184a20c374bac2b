import { useEffect, useState, type ReactNode } from 'react';

import type { Inbox } from '../server/inbox';

export function InboxPanel({ apiUrl }: { apiUrl: string }): ReactNode {
  const [{ mails, down }, setInbox] = useState<Pick<Inbox, 'mails' | 'down'>>({
    mails: [],
    down: false,
  });

  useEffect(() => {
    const timer = setInterval(() => {
      void fetch(`${apiUrl}/dev/inbox`)
        .then((response) => response.json())
        .then(setInbox, () => undefined);
    }, 1000);
    return () => clearInterval(timer);
  }, [apiUrl]);

  const toggleOutage = (): void => {
    setInbox({ mails, down: !down });
    void fetch(`${apiUrl}/dev/inbox/${down ? 'up' : 'down'}`, { method: 'POST' });
  };

  return (
    <>
      <h2>Inbox</h2>
      <p>Sign-in codes and invitations arrive here. No email leaves this computer.</p>
      <label>
        <input type="checkbox" checked={down} onChange={toggleOutage} /> Make sending fail
      </label>
      {mails.map(({ to, subject, text }, index) => (
        <details key={mails.length - index}>
          <summary>
            <strong>{subject}</strong>
            <small>{to}</small>
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </>
  );
}
