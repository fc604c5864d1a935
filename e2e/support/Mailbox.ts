import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { getRunEnvironment } from './runEnvironment';

interface Mail {
  subject: string;
  text: string;
}

/** A unique address at the development server's SMTP catcher. */
export class Mailbox {
  readonly address = `user-${randomUUID().slice(0, 8)}@example.com`;
  private readMailCount = 0;

  /** Newest first. */
  async getMails(): Promise<Mail[]> {
    const query = new URLSearchParams({ to: this.address });
    const response = await fetch(`${getRunEnvironment().apiUrl}/dev/mail?${query}`);
    return response.json();
  }

  /** Waits for a mail that no earlier call has read, and returns the newest mail's code. */
  async readSignInCode(): Promise<string> {
    await expect
      .poll(async () => (await this.getMails()).length, `a new mail to ${this.address}`)
      .toBeGreaterThan(this.readMailCount);
    const mails = await this.getMails();
    this.readMailCount = mails.length;
    const code = mails[0]?.text.match(/\b\d{6,}\b/)?.[0];
    if (!code) throw new Error(`The newest mail to ${this.address} contains no code`);
    return code;
  }
}
