import { render, screen } from '@testing-library/react-native';
import { StoryHeader } from './StoryHeader';

jest.mock('./StoryOutlets', () => ({ StoryOutlets: () => null }));

const STORY = { headline: 'Docks evacuated', category: 'world', sourceCount: 6, updatedAt: 0, correctedAt: null };

it('shows the independent report count when it is below the source count', () => {
  render(<StoryHeader story={{ ...STORY, independentReportCount: 5 }} />);
  expect(screen.getByText('5 independent reports')).toBeOnTheScreen();
});

it('omits the independent report count when it equals the source count', () => {
  render(<StoryHeader story={{ ...STORY, independentReportCount: 6 }} />);
  expect(screen.queryByText(/independent/)).toBeNull();
});
