import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../../src/ui/components/Banner';
import { FieldError } from '../../../src/ui/components/FieldError';
import { SliderRow } from '../../../src/ui/components/rows/SliderRow';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a field error is announced', () => {
  render(<FieldError message="Enter your password" />);

  expect(announce.mock.calls).toEqual([['Enter your password']]);
});

test('a danger banner is announced', () => {
  render(<Banner tone="danger" message="Wrong password" />);

  expect(announce.mock.calls).toEqual([['Wrong password']]);
});

test('a notice banner is not announced', () => {
  render(<Banner message="offline, as of 09:32" />);

  expect(announce).not.toHaveBeenCalled();
});

test.each([
  { value: 90, actionName: 'increment', expectedCalls: [[95]] },
  { value: 90, actionName: 'decrement', expectedCalls: [[85]] },
  { value: 100, actionName: 'increment', expectedCalls: [] },
])('$actionName of a slider at $value commits $expectedCalls', (testCase) => {
  const { value, actionName, expectedCalls } = testCase;
  const onCommit = jest.fn();
  const range = { min: 50, max: 100, step: 5 };
  render(
    <SliderRow label="CPU" value={value} {...range} formatValue={String} onCommit={onCommit} />,
  );

  fireEvent(screen.getByLabelText('CPU'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onCommit.mock.calls).toEqual(expectedCalls);
});
