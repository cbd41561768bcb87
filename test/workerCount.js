import { availableParallelism } from 'node:os';

/** A file with two servers can open 30 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 3;

/** The number of test files that Vitest and Jest run at once. */
export const WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
