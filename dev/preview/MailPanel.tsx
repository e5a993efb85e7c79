import { useEffect, useState, type ReactNode } from 'react';
import { useSignIn } from '../../src/hooks/useSignIn';
import { DevApi, type RecordedMail } from '../devApi';
import type { FakeServices } from '../fakes/createFakeServices';
import testLogins from '../testLogins.json';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MAIL_COUNT = 3;

export function MailPanel({ services }: { services: FakeServices }): ReactNode {
  const { requestLink } = useSignIn();
  const [mails, setMails] = useState<RecordedMail[]>([]);

  useEffect(() => {
    const devApi = new DevApi(services.apiBaseUrl);
    const timer = setInterval(() => {
      devApi.listMails().then(setMails, () => setMails([]));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <>
      <section aria-label="Test logins">
        <h2>1. Request a sign-in link</h2>
        {testLogins.map(({ email }) => (
          <button key={email} onClick={() => requestLink(email)}>
            {email}
          </button>
        ))}
      </section>
      <section aria-label="Recorded mails">
        <h2>2. Open the mail</h2>
        {mails.length === 0 && <p>No mail yet.</p>}
        {mails.slice(0, VISIBLE_MAIL_COUNT).map(({ to, link }) => (
          <button
            key={link}
            className="mail"
            onClick={() => services.appLinks.openUrl(link)}
          >
            Sign in as {to}
          </button>
        ))}
      </section>
    </>
  );
}
