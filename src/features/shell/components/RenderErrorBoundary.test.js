import { render, screen } from '@testing-library/react-native';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { RenderErrorBoundary } from './RenderErrorBoundary';

function FailingScreen() {
  throw new Error('Injected render failure');
}

test('a render error shows an error screen with Retry', () => {
  silenceErrorLog();

  render(
    <RenderErrorBoundary>
      <FailingScreen />
    </RenderErrorBoundary>,
  );

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
