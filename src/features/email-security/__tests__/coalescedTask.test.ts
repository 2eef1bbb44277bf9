import {createCoalescedTask} from '../store/coalescedTask';

it('answers the calls made during a run with one further run', async () => {
  const task = jest.fn(async () => {});
  const run = createCoalescedTask(task);

  await Promise.all([run(), run(), run()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('starts the further run after a failed one', async () => {
  const run = createCoalescedTask(
    jest.fn(async () => {}).mockRejectedValueOnce(new Error('Failed')),
  );

  const results = await Promise.allSettled([run(), run()]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});
