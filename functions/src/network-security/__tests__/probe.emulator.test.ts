import {getFunctionUrl} from '../../../../dev/testing/clients';

it.each(['GET', 'HEAD'])('answers an anonymous %s with an uncacheable 204', async method => {
  const response = await fetch(getFunctionUrl('probe'), {method});

  expect(response.status).toBe(204);
  expect(response.headers.get('cache-control')).toBe('no-store');
});
