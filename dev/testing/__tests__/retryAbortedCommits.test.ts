import {retryAbortedCommits} from '../retryAbortedCommits';

const COMMIT_URL = 'http://127.0.0.1/v1/documents:commit';

function createResponse(status: number, errorStatus: string) {
  const response = new Response(JSON.stringify({error: {status: errorStatus}}), {status});
  return Object.defineProperty(response, 'url', {value: COMMIT_URL});
}

it.each([
  [409, 'ABORTED', 2],
  [409, 'ALREADY_EXISTS', 1],
  [403, 'PERMISSION_DENIED', 1],
])('sends a commit answered with %i %s %i times', async (status, errorStatus, expectedCount) => {
  const sendRequest = jest
    .fn()
    .mockResolvedValueOnce(createResponse(status, errorStatus))
    .mockResolvedValue(createResponse(200, 'OK'));

  await retryAbortedCommits(sendRequest)(COMMIT_URL);

  expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
});
