/** Well past the time that the mailer allows a message. */
const SENDING_MS = 30_000;

/** Until when a try that starts now keeps others from sending the same invitation. */
export function sendingDeadline(now: Date): Date {
  return new Date(now.getTime() + SENDING_MS);
}

export function isSending(deadline: string | Date | null, now: Date): boolean {
  return deadline !== null && new Date(deadline) > now;
}
