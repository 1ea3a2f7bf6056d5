import { once } from 'node:events';
import type { Socket } from 'node:net';

import { type ApiClient, createApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { createTokenManager } from '@/services/session/tokenManager';
import { generateTotpCode, logInAs, type TestAccount, TOTP_PERIOD_MS } from '@dev/testAccounts';

import { requestServer } from './harnessProcess';

export interface Mail {
  subject: string;
  text: string;
}

/** The real API on its own copy of the demo data. */
export class TestServer {
  url = '';
  /** How far the server's clock is ahead of the real one. */
  clockOffsetMs = 0;
  private connection!: Socket;

  async start(): Promise<void> {
    const { url, connection } = await requestServer();
    this.url = url;
    this.connection = connection;
  }

  async stop(): Promise<void> {
    await once(this.connection.end(), 'close');
  }

  getCurrentTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  async advanceClock(milliseconds: number): Promise<void> {
    await this.callHarness('POST', `clock?milliseconds=${milliseconds}`);
    this.clockOffsetMs += milliseconds;
  }

  async runJob(jobName: string): Promise<void> {
    await this.callHarness('POST', `jobs/${jobName}`);
  }

  /** Runs the delivery job, and returns every mail to `recipient`, oldest first. */
  listMails(recipient: string): Promise<Mail[]> {
    return this.callHarness('GET', `mails?recipient=${encodeURIComponent(recipient)}`);
  }

  async readMailedCode(recipient: string): Promise<string> {
    const mails = await this.listMails(recipient);
    const code = mails.at(-1)?.text.match(/Your code: (\S+)/)?.[1];
    if (!code) {
      throw new Error(`the last of ${mails.length} mails to ${recipient} has no code`);
    }
    return code;
  }

  /** Moves to the next TOTP period first, because the server accepts a code once. */
  async generateFreshTotpCode(secret: string): Promise<string> {
    await this.advanceClock(TOTP_PERIOD_MS);
    return generateTotpCode(secret, this.getCurrentTime());
  }

  async logIn(account: TestAccount): Promise<Schemas['CompletedLogin']> {
    if (account.totpSecret) {
      await this.advanceClock(TOTP_PERIOD_MS);
    }
    return logInAs(createApiClient(this.url), account, this.getCurrentTime());
  }

  /** A client signed in as `account`, for arranging and inspecting data. */
  async createClient(account: TestAccount): Promise<ApiClient> {
    const tokenManager = createTokenManager(createApiClient(this.url), await this.logIn(account), async () => {});
    return createApiClient(this.url, { ...tokenManager, onUnauthorized() {} });
  }

  private async callHarness<Body>(method: string, path: string): Promise<Body> {
    const response = await fetch(`${this.url}/harness/${path}`, { method });
    if (!response.ok) {
      throw new Error(`${method} /harness/${path} returned ${response.status}`);
    }
    return response.json();
  }
}
