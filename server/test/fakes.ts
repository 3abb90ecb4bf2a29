import type { Email, Mailer } from '../src/mail/mailer.ts';
import { addMilliseconds, type Clock } from '../src/time.ts';

const START_TIME = new Date('2027-01-10T12:00:00.000Z');

/** Stands still at 2027-01-10T12:00Z until a test advances it. */
export class FakeClock implements Clock {
  #time = START_TIME;

  now(): Date {
    return this.#time;
  }

  advance(milliseconds: number): void {
    this.#time = addMilliseconds(this.#time, milliseconds);
  }

  reset(): void {
    this.#time = START_TIME;
  }
}

export class FakeMailer implements Mailer {
  readonly emails: Email[] = [];

  send(email: Email): Promise<void> {
    this.emails.push(email);
    return Promise.resolve();
  }

  getLastCode(to: string): string {
    const subject = this.emails.findLast((email) => email.to === to)?.subject ?? '';
    const code = /\d{6}/.exec(subject)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${to}.`);
    return code;
  }
}
