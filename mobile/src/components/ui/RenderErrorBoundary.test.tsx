import { fireEvent, render, screen } from '@testing-library/react-native';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { Text } from './Text';

it('renders its children again after the user restarts from a render error', () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const cache = { isCorrupt: true };
  function Content() {
    if (cache.isCorrupt) throw new Error('The cache is corrupt');
    return <Text>Stories</Text>;
  }
  render(
    <RenderErrorBoundary onRecover={() => (cache.isCorrupt = false)}>
      <Content />
    </RenderErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Restart Elsesaid' }));
  expect(screen.getByText('Stories')).toBeOnTheScreen();
});
