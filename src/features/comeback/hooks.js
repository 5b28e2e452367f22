import { useIsFocused } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createRound, ROUND_TIMEOUT_MS, ROUNDS_PER_SESSION } from '../../domain/comeback';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import { markDrillFinished } from '../../stores/finishedDrillDates';
import { correctRoundToMissed, drawNextReply, recordRound } from '../../stores/rounds';

/** Keeps the screen's transition out of the first round when a session starts on opening. */
const START_DELAY_MS = 900;

/**
 * Runs a ten-round session. `stage` is 'idle', 'starting', 'prompt', 'voided', 'revealed' or
 * 'finished'. `prompt` is the latest `{ reply, startTimestamp }`; a result is `{ reply, round }`.
 */
export function useComebackSession({ startImmediately }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const answeredPromptRef = useRef(null);
  const [stage, setStage] = useState(startImmediately ? 'starting' : 'idle');
  const [prompt, setPrompt] = useState(null);
  const [results, setResults] = useState([]);

  function startRound() {
    const reply = dispatch(drawNextReply(prompt?.reply.stepId));
    setPrompt({ reply, startTimestamp: Date.now() });
    setStage('prompt');
  }

  function startSession() {
    setResults([]);
    startRound();
  }

  function answerRound(recalled, endTimestamp = Date.now()) {
    // A tap and the timeout can both arrive before the next render.
    if (answeredPromptRef.current === prompt) return;
    answeredPromptRef.current = prompt;
    const round = createRound({ ...prompt, id: nanoid(), recalled, endTimestamp });
    setResults([...results, { reply: prompt.reply, ...dispatch(recordRound(round)) }]);
    setStage('revealed');
    if (results.length + 1 === ROUNDS_PER_SESSION) dispatch(markDrillFinished());
    haptics.trigger(round.recalled ? 'success' : 'warning');
  }

  function correctToMissed() {
    const result = results[results.length - 1];
    if (!result.round.recalled) return;
    const round = dispatch(correctRoundToMissed(result));
    setResults([...results.slice(0, -1), { ...result, round }]);
  }

  function continueSession() {
    if (results.length === ROUNDS_PER_SESSION) setStage('finished');
    else startRound();
  }

  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isTimed = stage === 'starting' || stage === 'prompt';
  if (isTimed && !(isFocused && isForeground)) setStage('voided');

  const handleStartDelay = useEffectEvent(startRound);
  useEffect(() => {
    if (stage !== 'starting') return undefined;
    const timer = setTimeout(() => handleStartDelay(), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  const handleTimeout = useEffectEvent(() =>
    answerRound(false, prompt.startTimestamp + ROUND_TIMEOUT_MS),
  );
  useEffect(() => {
    if (stage !== 'prompt') return undefined;
    const remainingMs = prompt.startTimestamp + ROUND_TIMEOUT_MS - Date.now();
    const timer = setTimeout(() => handleTimeout(), remainingMs);
    return () => clearTimeout(timer);
  }, [stage, prompt]);

  return { stage, prompt, results, startSession, answerRound, correctToMissed, continueSession };
}
