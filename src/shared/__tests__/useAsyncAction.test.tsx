import {act, renderHook} from '@testing-library/react-native';
import {useAsyncAction} from '../hooks/useAsyncAction';

it('ignores a second tap while the action runs', () => {
  const action = jest.fn(() => new Promise(() => {}));
  const {result} = renderHook(() => useAsyncAction(action));

  act(() => {
    result.current.run();
    result.current.run();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

it('reports a synchronous failure, and runs again afterwards', async () => {
  const onError = jest.fn();
  const action = () => {
    throw new Error('Invalid address');
  };
  const {result} = renderHook(() => useAsyncAction(action, onError));

  await act(async () => result.current.run());
  await act(async () => result.current.run());

  expect(onError).toHaveBeenCalledTimes(2);
});
