import {onRequest} from 'firebase-functions/https';

/** The connectivity and captive-portal probe. It is anonymous, and reads and stores nothing. */
export const probe = onRequest({cors: true}, (_request, response) => {
  response.set('Cache-Control', 'no-store').status(204).end();
});
