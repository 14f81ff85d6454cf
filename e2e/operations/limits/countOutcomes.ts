import { isAxiosError, type AxiosResponse } from 'axios';
import pMap from 'p-map';

const MAX_PARALLEL_REQUESTS = 20;

function getErrorCode(error: unknown): string {
  if (isAxiosError<{ error: { code: string } }>(error) && error.response)
    return error.response.data.error.code;
  return String(error);
}

/** Sends the requests in parallel, and counts the responses as `accepted` or by their error code. */
export async function countOutcomes(
  requestCount: number,
  sendRequest: (index: number) => Promise<AxiosResponse>,
): Promise<Record<string, number>> {
  const outcomes = await pMap(
    Array(requestCount).keys(),
    (index) => sendRequest(index).then(() => 'accepted', getErrorCode),
    { concurrency: MAX_PARALLEL_REQUESTS },
  );

  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
