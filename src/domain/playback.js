// The player's state machine. A line is { id, speaker: 'customer' | 'rep', text }.
import { countCharacters, detectLanguage } from './text';

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5];

const SPOKEN_CHARACTERS_PER_SECOND = { en: 14, ja: 6 };
const RECALL_DELAY_MS = 2000;

export function toConversationLines(replies) {
  return replies.flatMap(({ stepId, customerLine, reply }) => [
    { id: `${stepId}-customer`, speaker: 'customer', text: customerLine },
    { id: `${stepId}-rep`, speaker: 'rep', text: reply },
  ]);
}

/** Returns how long hands-free mode waits for the user to recall `text` and say it. */
export function getAnswerGapMs(text, speed) {
  const speakingMs =
    (1000 * countCharacters(text)) / SPOKEN_CHARACTERS_PER_SECOND[detectLanguage(text)];
  return Math.round(RECALL_DELAY_MS + speakingMs / speed);
}

/** `status` is 'playing', 'paused' or 'finished'. `passCount` counts arrivals at the end. */
export function createPlaybackState(isPlaying) {
  return {
    status: isPlaying ? 'playing' : 'paused',
    lineIndex: 0,
    hasGapElapsed: false,
    isVoiceMissing: false,
    passCount: 0,
  };
}

function moveToLine(state, lineIndex, status) {
  return { ...state, lineIndex, status, hasGapElapsed: false };
}

function finishPass(state, shouldLoop) {
  const status = shouldLoop ? 'playing' : 'finished';
  return { ...moveToLine(state, 0, status), passCount: state.passCount + 1 };
}

export function reducePlayback(state, event) {
  switch (event.type) {
    case 'play':
      return { ...state, status: 'playing', isVoiceMissing: false };
    case 'pause':
      return state.status === 'playing' ? { ...state, status: 'paused' } : state;
    case 'voiceFailed':
      return { ...state, status: 'paused', isVoiceMissing: true };
    case 'gapElapsed':
      return { ...state, hasGapElapsed: true };
    case 'seek':
      if (event.lineIndex >= event.lineCount) return finishPass(state, false);
      return moveToLine(state, event.lineIndex, state.isVoiceMissing ? 'paused' : 'playing');
    case 'lineSpoken':
      if (state.lineIndex + 1 >= event.lineCount) return finishPass(state, event.shouldLoop);
      if (!event.shouldAdvance) return { ...state, status: 'paused' };
      return moveToLine(state, state.lineIndex + 1, 'playing');
    default:
      throw new Error(`Unknown playback event type "${event.type}"`);
  }
}
