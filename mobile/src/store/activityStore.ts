import type { ActivityInput, Campaign, Message } from '@elsesaid/domain';
import { createUserStore } from './createUserStore';

export interface Draft {
  message: Message;
  updatedAt: number;
}

/** A state that the user chose and the server has not stored. */
export interface Answer {
  input: ActivityInput;
  updatedAt: number;
  /** True once the server has refused it for good; it is kept so that the user sees why. */
  isRefused: boolean;
}

/** A message that was passed to a mail app, the share sheet or a form, and awaits "Did you send it?". */
interface Handoff {
  campaignId: string;
  campaignTitle: string;
  method: Campaign['method'];
  message: Message | null;
}

interface ActivityStoreState {
  /** By campaign id. */
  drafts: Record<string, Draft>;
  /** By campaign id. */
  answers: Record<string, Answer>;
  handoff: Handoff | null;
  /** True while the other app is opening. It is not persisted, so a restarted app asks at once. */
  isOpeningApp: boolean;
}

export const useActivityStore = createUserStore<ActivityStoreState>(
  'activities',
  () => ({ drafts: {}, answers: {}, handoff: null, isOpeningApp: false }),
  { partialize: ({ drafts, answers, handoff }) => ({ drafts, answers, handoff }) },
);

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: omittedValue, ...remainingRecord } = record;
  return remainingRecord;
}

function addAnswer(answers: Record<string, Answer>, input: ActivityInput): Record<string, Answer> {
  if (answers[input.campaignId]?.input.state === 'sent') return answers;
  return { ...answers, [input.campaignId]: { input, updatedAt: Date.now(), isRefused: false } };
}

export function listPendingAnswers(answers: Record<string, Answer>): Answer[] {
  return Object.values(answers).filter((answer) => !answer.isRefused);
}

/** Resolves when the draft is in device storage. */
export async function saveDraft(campaignId: string, message: Message): Promise<void> {
  await useActivityStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [campaignId]: { message, updatedAt: Date.now() } },
  }));
}

export function discardDraft(campaignId: string): void {
  useActivityStore.setState(({ drafts, answers }) => ({
    drafts: omitKey(drafts, campaignId),
    answers: addAnswer(answers, { campaignId, state: 'abandoned', message: null }),
  }));
}

/**
 * Stores `handoff` on the device and only then calls `openApp`, so that the question survives the app being killed.
 * Resolves to false, with no question, when either step fails. A call during another one is ignored.
 */
export async function startHandoff(handoff: Handoff, openApp: () => Promise<void>): Promise<boolean> {
  if (useActivityStore.getState().isOpeningApp) return true;
  try {
    await useActivityStore.setState({ handoff, isOpeningApp: true });
    await openApp();
  } catch {
    useActivityStore.setState({ handoff: null, isOpeningApp: false });
    return false;
  }
  useActivityStore.setState({ isOpeningApp: false });
  return true;
}

/** Records the reply to "Did you send it?"; a second reply to the same handoff is ignored. */
export function answerHandoff(state: 'sent' | 'drafted'): void {
  const { handoff, drafts, answers } = useActivityStore.getState();
  if (!handoff) return;
  const { campaignId, message } = handoff;
  useActivityStore.setState({
    handoff: null,
    drafts: state === 'sent' ? omitKey(drafts, campaignId) : drafts,
    answers: addAnswer(answers, { campaignId, state, message }),
  });
}

/** Ends the delivery of `answer`, unless a newer answer has replaced it. */
export function settleAnswer(answer: Answer, result: 'stored' | 'refused'): void {
  const { answers } = useActivityStore.getState();
  const { campaignId } = answer.input;
  if (answers[campaignId] !== answer) return;
  useActivityStore.setState({
    answers:
      result === 'stored' ? omitKey(answers, campaignId) : { ...answers, [campaignId]: { ...answer, isRefused: true } },
  });
}
