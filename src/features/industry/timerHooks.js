import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ROUTES } from '../../components/routes';
import { getBook } from '../../content/industries';
import { showToast } from '../../design-system';
import {
  getElapsedSeconds,
  IDLE_TIMER,
  isRunning,
  isTooShortToLog,
  needsConfirmation,
} from '../../domain/bookTimer';
import { toMinutes } from '../../domain/studyTime';
import { useDialog } from '../../hooks/useDialog';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useSave } from '../../hooks/useSave';
import { useLocale } from '../../i18n';
import {
  bookTimerCleared,
  finishBookTimer,
  pauseBookTimer,
  selectBookTimer,
  selectTimedBookId,
  startBookTimer,
} from '../../stores/bookTimer';

const POLL_INTERVAL_MS = 250;

/** Returns the timer if it belongs to `bookId`, and otherwise an idle one. */
export function useBookTimer(bookId) {
  return useSelector(state => {
    const timer = selectBookTimer(state);
    return timer.bookId === bookId ? timer : IDLE_TIMER;
  });
}

/** Returns the seconds on `timer`, refreshed only while the calling screen is visible. */
export function useElapsedSeconds(timer) {
  const [seconds, setSeconds] = useState(() => getElapsedSeconds(timer, Date.now()));
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined;
    const refreshSeconds = () => setSeconds(getElapsedSeconds(timer, Date.now()));
    refreshSeconds();
    if (!isRunning(timer)) return undefined;
    const interval = setInterval(refreshSeconds, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timer, isFocused, isForeground]);

  return seconds;
}

/** Returns a function that starts and opens the timer of `bookId`, or offers the one in use. */
export function useStartTimer(bookId) {
  const { t, language } = useLocale('industry');
  const navigation = useNavigation();
  const store = useStore();
  const { confirm } = useDialog();

  return async function startTimer() {
    if (store.dispatch(startBookTimer(bookId))) {
      navigation.navigate(ROUTES.bookTimer, { bookId });
      return;
    }
    const timedBook = getBook(language, selectTimedBookId(store.getState()));
    const shouldOpen = await confirm({
      title: t('timerInUse.title'),
      message: t('timerInUse.message', { title: timedBook.title }),
      confirmLabel: t('timer.open'),
    });
    if (shouldOpen) navigation.navigate(ROUTES.bookTimer, { bookId: timedBook.id });
  };
}

/**
 * Ends the timer and opens the quiz. `requestFinish` first asks about a very long time; if the user
 * chooses to shorten it, `onShorten(minutes)` is called, and `saveTime(seconds)` then completes it.
 */
export function useFinishTimer(bookId, onShorten) {
  const { t } = useLocale('industry');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const save = useSave();
  const { choose } = useDialog();
  const isAskingRef = useRef(false);

  // A second tap can arrive before the sheet opens or while the screen is sliding away.
  const canFinish = () => !isAskingRef.current && selectTimedBookId(store.getState()) === bookId;
  const openQuiz = () => navigation.replace(ROUTES.quiz, { bookId });

  function saveTime(seconds) {
    if (!canFinish()) return;
    save(finishBookTimer(seconds), t('timer.saved', { count: toMinutes(seconds) }));
    openQuiz();
  }

  function discardTime(message) {
    dispatch(bookTimerCleared());
    showToast(message, 'warning');
    openQuiz();
  }

  async function confirmLongTime(seconds) {
    const minutes = toMinutes(seconds);
    dispatch(pauseBookTimer());
    isAskingRef.current = true;
    const choice = await choose({
      title: t('longTimer.title', { hours: Math.floor(minutes / 60), minutes: minutes % 60 }),
      message: t('longTimer.message'),
      actions: [
        { value: 'save', label: t('common:action.save') },
        { value: 'shorten', label: t('longTimer.shorten'), kind: 'soft' },
        { value: 'discard', label: t('common:action.discard'), kind: 'dangerOutline' },
      ],
    });
    isAskingRef.current = false;
    if (choice === 'save') saveTime(seconds);
    if (choice === 'shorten') onShorten(minutes);
    if (choice === 'discard') discardTime(t('timer.discarded'));
  }

  function requestFinish() {
    if (!canFinish()) return;
    const seconds = getElapsedSeconds(selectBookTimer(store.getState()), Date.now());
    if (isTooShortToLog(seconds)) discardTime(t('timer.tooShort'));
    else if (needsConfirmation(seconds)) confirmLongTime(seconds);
    else saveTime(seconds);
  }

  return { requestFinish, saveTime };
}
