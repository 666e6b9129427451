import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { StoryThumbnail } from './StoryCardParts';

function renderFailedThumbnail() {
  render(<StoryThumbnail imageUrl="https://example.test/missing.jpg" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

it('removes a thumbnail that fails to load', () => {
  renderFailedThumbnail();
  expect(screen.toJSON()).toBeNull();
});

it('shows the next story’s thumbnail in a recycled card whose image failed', () => {
  renderFailedThumbnail();
  screen.rerender(<StoryThumbnail imageUrl="https://example.test/docks.jpg" />);
  expect(screen.toJSON().props.source).toEqual({ uri: 'https://example.test/docks.jpg' });
});
