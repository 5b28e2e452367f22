import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { createPlaybackState, getAnswerGapMs, reducePlayback } from '../domain/playback';
import { detectLanguage } from '../domain/text';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Speaks `lines` in order and calls `onFinish` each time that it reaches the end. */
export function usePlayback({ lines, speed, isAutoPlay, isLoop, isHandsFree, onFinish }) {
  const { speech, keepAwake } = useServices();
  const shouldAdvance = isAutoPlay || isHandsFree;
  const [state, sendEvent] = useReducer(reducePlayback, shouldAdvance, createPlaybackState);
  const { lineIndex, passCount } = state;
  const { text, speaker } = lines[lineIndex];
  const lineCount = lines.length;
  const isPlaying = state.status === 'playing';
  const isAwaitingAnswer = isPlaying && isHandsFree && speaker === 'rep' && !state.hasGapElapsed;
  const isSpeaking = isPlaying && !isAwaitingAnswer;

  const handleLineSpoken = useEffectEvent(() =>
    sendEvent({ type: 'lineSpoken', lineCount, shouldAdvance, shouldLoop: isLoop }),
  );
  const handlePassFinished = useEffectEvent(onFinish);

  // lineIndex and passCount are dependencies so that a repeated text is spoken again.
  useEffect(() => {
    if (!isSpeaking) return undefined;
    let isCurrent = true;
    speech.speak({ text, speaker, speed, language: detectLanguage(text) }).then(
      outcome => {
        if (!isCurrent) return;
        if (outcome === 'finished') handleLineSpoken();
        else sendEvent({ type: 'pause' });
      },
      () => isCurrent && sendEvent({ type: 'voiceFailed' }),
    );
    return () => {
      isCurrent = false;
      speech.stop();
    };
  }, [speech, isSpeaking, text, speaker, speed, lineIndex, passCount]);

  useEffect(() => {
    if (!isAwaitingAnswer) return undefined;
    const timer = setTimeout(() => sendEvent({ type: 'gapElapsed' }), getAnswerGapMs(text, speed));
    return () => clearTimeout(timer);
  }, [isAwaitingAnswer, text, speed]);

  useEffect(() => {
    if (passCount > 0) handlePassFinished();
  }, [passCount]);

  useEffect(() => {
    if (!isPlaying) return undefined;
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake, isPlaying]);

  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isFocused || !isForeground) sendEvent({ type: 'pause' });
  }, [isFocused, isForeground]);

  return {
    lineIndex,
    isPlaying,
    isAwaitingAnswer,
    isFinished: state.status === 'finished',
    isVoiceMissing: state.isVoiceMissing,
    play: () => sendEvent({ type: 'play' }),
    pause: () => sendEvent({ type: 'pause' }),
    seek: targetIndex => sendEvent({ type: 'seek', lineIndex: targetIndex, lineCount }),
  };
}
