import type { FastifyInstance } from 'fastify';
import type { AccountRepository } from './database/accountRepository';
import { describeError } from './errors';

const EXPIRY_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes idle accounts at startup and hourly. It is idempotent, so every instance runs it. */
export function scheduleAccountExpiry(
  server: FastifyInstance,
  repository: AccountRepository,
): void {
  let timer: ReturnType<typeof setInterval> | undefined;

  async function deleteIdleAccounts(): Promise<void> {
    try {
      const accountCount = await repository.deleteIdleAccounts();
      if (accountCount > 0) server.log.info({ accountCount }, 'Deleted idle accounts');
    } catch (error) {
      server.log.error({ cause: describeError(error) }, 'Deleting idle accounts failed');
    }
  }

  server.addHook('onReady', async () => {
    await deleteIdleAccounts();
    timer = setInterval(() => void deleteIdleAccounts(), EXPIRY_INTERVAL_MS);
  });
  server.addHook('preClose', async () => clearInterval(timer));
}
