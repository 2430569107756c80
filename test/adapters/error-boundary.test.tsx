import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/app/error-boundary';
import { SettingsError } from '@/lib/settings';

function Child({ getError }) {
  if (getError()) throw getError();
  return <Text>Recovered</Text>;
}

function renderChild(getError) {
  render(
    <ErrorBoundary>
      <Child getError={getError} />
    </ErrorBoundary>,
  );
}

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a settings error shows its message', () => {
  renderChild(() => new SettingsError('EXPO_PUBLIC_FIREBASE_API_KEY is required'));
  expect(screen.queryByText('EXPO_PUBLIC_FIREBASE_API_KEY is required')).not.toBeNull();
});

test('"Try again" renders the children again', () => {
  const getError = jest.fn(() => new Error('Render failed'));
  renderChild(getError);
  getError.mockReturnValue(undefined);
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.queryByText('Recovered')).not.toBeNull();
});
