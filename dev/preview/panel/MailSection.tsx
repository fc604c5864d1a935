import { useEffect, useState, type ReactElement } from 'react';
import { readLaunchOptions } from '../launchOptions';

const POLL_INTERVAL_MS = 2000;

interface MailSummary {
  subject?: string;
  text: string;
}

async function fetchLatestMail(): Promise<MailSummary> {
  try {
    const response = await fetch(`${readLaunchOptions().apiUrl}/dev/mail`);
    const messages: MailSummary[] = await response.json();
    return messages[0] ?? { text: 'Sign-in codes appear here. Any address works.' };
  } catch {
    return { text: 'The development server is not reachable.' };
  }
}

export function MailSection(): ReactElement {
  const [mail, setMail] = useState<MailSummary>({ text: 'Loading…' });

  useEffect(() => {
    const updateMail = (): void => void fetchLatestMail().then(setMail);
    updateMail();
    const intervalId = setInterval(updateMail, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <section>
      <h2>Latest mail</h2>
      {mail.subject && <strong>{mail.subject}</strong>}
      <p>{mail.text}</p>
    </section>
  );
}
