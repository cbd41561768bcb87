import { type Api, getErrorCode } from '@kinbell/client';
import type { RequestErrorCode, ServerEvents } from '@kinbell/domain';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

/** An endpoint's `query` returns a function that makes its request. */
const runRequest: BaseQueryFn<(api: Api) => Promise<unknown>, unknown, RequestErrorCode> = async (
  sendRequest,
  { extra }
) => {
  try {
    return { data: await sendRequest(extra as Api) };
  } catch (error) {
    return { error: getErrorCode(error) };
  }
};

/** The cache of server data. Each feature adds its queries with `injectEndpoints`. */
export const serverCache = createApi({
  reducerPath: 'serverCache',
  baseQuery: runRequest,
  tagTypes: ['Event'],
  endpoints: () => ({}),
});

/** Returns the tags that refetch a query when one of `eventNames` arrives. */
export function createEventTags(
  ...eventNames: (keyof ServerEvents)[]
): { type: 'Event'; id: string }[] {
  return eventNames.map(id => ({ type: 'Event', id }));
}
