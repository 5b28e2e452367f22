import { createAccountService } from './accountService.js';
import { createKeyedHasher } from './keyedHasher.js';
import { createScanQuota } from './scanQuota.js';
import { createScanService } from './scanService.js';
import { createSessionTokens } from './sessionTokens.js';
import { createSmsQuota } from './smsQuota.js';
import { createVerificationService } from './verificationService.js';

export function createServices({ config, database, logger, recognizer, smsSender }) {
  const hasher = createKeyedHasher(config.appSecret);
  const smsQuota = createSmsQuota({ database, limits: config.smsLimits });
  return {
    accountService: createAccountService({ database, smsQuota }),
    scanQuota: createScanQuota({
      database,
      hasher,
      scansPerHour: config.scansPerHour,
      timeoutMs: config.scanCounterTimeoutMs,
    }),
    scanService: createScanService({ recognizer }),
    sessionTokens: createSessionTokens(config.appSecret),
    verificationService: createVerificationService({
      database,
      hasher,
      smsQuota,
      smsSender,
      logger,
    }),
  };
}
