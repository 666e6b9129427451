import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { ListSheet, Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const MODAL_PROPS = { label: 'Sheet', isVisible: true, onClose: () => {} };

it('scrolls to its text field when the keyboard opens', () => {
  render(
    <Sheet {...MODAL_PROPS}>
      <TextField label="Details" />
    </Sheet>,
  );
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }));
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

it('renders only the first screenful of a 200-row list', () => {
  const items = Array.from({ length: 200 }, (_, index) => ({ id: `outlet-${index}` }));
  render(<ListSheet {...MODAL_PROPS} heading={null} items={items} renderItem={({ id }) => <Text>{id}</Text>} />);
  expect(screen.getAllByText(/^outlet-/).length).toBeLessThan(25);
});
