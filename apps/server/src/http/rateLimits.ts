import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@kinbell/domain';
import { Semaphore } from 'async-mutex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { hashToken } from '../auth/secrets';
import type { ServerContext } from '../context';
import { HttpError } from './httpError';

/** A limit by address is generous, because a care home or a mobile carrier shares one address. */
const RATE_LIMITS = {
  // These count every request.
  signUpByAddress: { maxCount: 600, windowMs: HOUR_MS },
  deviceRegistrationByAddress: { maxCount: 600, windowMs: HOUR_MS },
  verificationMailByAccount: { maxCount: 5, windowMs: HOUR_MS },
  resetMailByEmail: { maxCount: 5, windowMs: HOUR_MS },
  resetMailByAddress: { maxCount: 100, windowMs: HOUR_MS },
  // These count only wrong passwords and codes.
  loginByEmailAndAddress: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  loginByEmail: { maxCount: 100, windowMs: HOUR_MS },
  loginByAddress: { maxCount: 100, windowMs: 15 * MINUTE_MS },
  resetByEmailAndAddress: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  resetByAddress: { maxCount: 100, windowMs: HOUR_MS },
  verificationByEmail: { maxCount: 10, windowMs: DAY_MS },
  deletionByAccount: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  pairingByAccount: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  pairingByAddress: { maxCount: 100, windowMs: HOUR_MS },
  invitationByAccount: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  invitationByAddress: { maxCount: 100, windowMs: HOUR_MS },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** The limits that apply to a request, each with the value that it counts by. */
export type RateLimitKeys = Partial<Record<RateLimitName, string>>;

// An attempt counts until it succeeds, so a burst of valid ones would exceed a limit if unbounded.
const MAX_CONCURRENT_ATTEMPT_COUNT = 4;
const attemptSemaphore = new Semaphore(MAX_CONCURRENT_ATTEMPT_COUNT);

function createLimiter({ pool }: ServerContext, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: RATE_LIMITS[name].maxCount,
    duration: RATE_LIMITS[name].windowMs / SECOND_MS,
  });
}

/** Counts one attempt against all of `keys` or none, and returns a function that refunds it. */
async function consumeAttempt(
  context: ServerContext,
  keys: RateLimitKeys
): Promise<() => Promise<void>> {
  const consumed: { limiter: RateLimiterPostgres; keyHash: string }[] = [];
  async function refundAttempt(): Promise<void> {
    for (const { limiter, keyHash } of consumed) await limiter.reward(keyHash);
  }

  for (const [name, key] of Object.entries(keys)) {
    const limiter = createLimiter(context, name as RateLimitName);
    const keyHash = hashToken(key);
    consumed.push({ limiter, keyHash });
    try {
      await limiter.consume(keyHash);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      await refundAttempt();
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS));
      throw new HttpError('rateLimited', `limit ${name} resets in ${retryAfterSeconds} s`, {
        'Retry-After': String(retryAfterSeconds),
      });
    }
  }
  return refundAttempt;
}

/** Counts the request, or throws a 429. */
export async function limitRequests(context: ServerContext, keys: RateLimitKeys): Promise<void> {
  await consumeAttempt(context, keys);
}

/**
 * Runs `attempt` and counts it only if it throws, or throws a 429 without running it. Counting
 * first and refunding a success keeps parallel guesses within the limit, across processes.
 */
export function limitFailures<Result>(
  context: ServerContext,
  keys: RateLimitKeys,
  attempt: () => Promise<Result>
): Promise<Result> {
  return attemptSemaphore.runExclusive(async () => {
    const refundAttempt = await consumeAttempt(context, keys);
    const result = await attempt();
    await refundAttempt();
    return result;
  });
}
