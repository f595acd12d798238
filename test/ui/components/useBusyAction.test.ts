import { act, renderHook } from '@testing-library/react-native';

import { useBusyAction } from '../../../src/ui/components/useBusyAction';

test('two presses before the next render run the action once', () => {
  const action = jest.fn(() => new Promise(() => {}));
  const { invokeAction } = renderHook(() => useBusyAction(action)).result.current;

  act(() => {
    invokeAction();
    invokeAction();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

test('is busy until the promise settles', async () => {
  let resolveAction = () => {};
  const { result } = renderHook(() =>
    useBusyAction(() => new Promise<void>((resolve) => (resolveAction = resolve))),
  );
  act(() => result.current.invokeAction());
  expect(result.current.isBusy).toBe(true);

  await act(async () => resolveAction());

  expect(result.current.isBusy).toBe(false);
});

test('ignores a press while its owner reports busy', () => {
  const action = jest.fn();

  renderHook(() => useBusyAction(action, true)).result.current.invokeAction();

  expect(action).not.toHaveBeenCalled();
});
