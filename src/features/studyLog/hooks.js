import { startTransition, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { toMinutes } from '../../domain/studyTime';
import { useLocale } from '../../i18n';
import { selectDailyTotals } from '../../stores/dailyTotals';
import { readLogMonth } from '../../stores/persistence/actions';

const LOADING = { status: 'loading', sessions: [] };

/** Reads the sessions of `month`. `status` is 'loading', 'loaded' or 'failed'. */
export function useMonthSessions(month) {
  const dispatch = useDispatch();
  const totalsByDate = useSelector(selectDailyTotals);
  const [result, setResult] = useState(LOADING);
  const [retryCount, setRetryCount] = useState(0);

  // Every change to the log replaces totalsByDate, so that dependency reads the month again.
  useEffect(() => {
    let isCurrent = true;
    // The transition lets the screen's header paint before the list renders.
    function showResult(status, sessions) {
      if (isCurrent) startTransition(() => setResult({ month, status, sessions }));
    }
    dispatch(readLogMonth('sessions', month)).then(
      sessions => showResult('loaded', sessions),
      () => showResult('failed', []),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, month, totalsByDate, retryCount]);

  const { status, sessions } = result.month === month ? result : LOADING;
  return { status, sessions, retryRead: () => setRetryCount(retryCount + 1) };
}

/** Returns a function that formats seconds as minutes or, under one minute, as seconds. */
export function useDurationFormat() {
  const { t } = useLocale('studyLog');
  return function formatDuration(seconds) {
    const count = toMinutes(seconds);
    return count > 0 ? t('common:minutes', { count }) : t('seconds', { count: seconds });
  };
}
