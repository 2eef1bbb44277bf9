const HTTP_CONFLICT = 409;
const MAX_ATTEMPT_COUNT = 5;

async function isAbortedCommit(response: Response): Promise<boolean> {
  return (
    response.status === HTTP_CONFLICT &&
    response.url.includes('/documents:commit') &&
    (await response.clone().text()).includes('ABORTED')
  );
}

/**
 * The emulator aborts a write that waits too long for a lock, before the rules have judged it. The
 * app's SDK sends such a write again; the Lite SDK, which test clients use, does not.
 */
export function retryAbortedCommits(sendRequest: typeof fetch): typeof fetch {
  return async (input, options) => {
    for (let attemptCount = 1; ; attemptCount++) {
      const response = await sendRequest(input, options);
      if (attemptCount === MAX_ATTEMPT_COUNT || !(await isAbortedCommit(response))) {
        return response;
      }
    }
  };
}
