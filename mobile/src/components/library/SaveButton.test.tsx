import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { updateLibrary } from '../../store/library/libraryStore';
import { flushLibrary } from '../../store/library/librarySync';
import { createSavedStory } from '../../store/library/savedStories';
import { useSessionStore } from '../../store/sessionStore';
import { useToastStore } from '../../store/toastStore';
import { setActiveUserId } from '../../store/userStorage';
import { SaveButton } from './SaveButton';

jest.mock('../../api/library', () => ({ sendLibraryChange: async () => 'applied' }));

const STORIES = Array.from({ length: 501 }, (_, index) => ({
  id: `story${index}`,
  headline: `Headline ${index}`,
  sourceCount: 3,
}));

/** Saves the first `savedCount` stories, and renders the buttons of the last ten. */
function renderButtons(savedCount) {
  setActiveUserId('ada');
  useSessionStore.setState({ userId: 'ada' });
  const entries = STORIES.slice(0, savedCount).map((story) => [story.id, createSavedStory('ada', story, 1)]);
  updateLibrary(() => ({ confirmed: { follows: {}, savedStories: Object.fromEntries(entries) } }));
  const updatedIds = [];
  render(
    <>
      {STORIES.slice(-10).map((story) => (
        <Profiler key={story.id} id={story.id} onRender={(id, phase) => phase !== 'mount' && updatedIds.push(id)}>
          <SaveButton story={story} variant="card" />
        </Profiler>
      ))}
    </>,
  );
  return updatedIds;
}

async function saveLastStory() {
  fireEvent.press(screen.getByLabelText('Save story: Headline 500'));
  await act(flushLibrary);
}

describe('SaveButton', () => {
  it('re-renders alone, once, for the 500th save', async () => {
    const updatedIds = renderButtons(499);
    await saveLastStory();
    expect(updatedIds).toEqual(['story500']);
  });

  it('refuses the 501st save with "Limit reached"', async () => {
    renderButtons(500);
    await saveLastStory();
    expect(useToastStore.getState().toast.message).toContain('Limit reached');
    expect(screen.getByLabelText('Save story: Headline 500')).toBeOnTheScreen();
  });
});
