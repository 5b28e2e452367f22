import { yupResolver } from '@hookform/resolvers/yup';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { getWeekStart } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { selectWeeklyReview } from '../../stores/weeklyReviews';
import { reviewSchema } from './schema';

/**
 * Returns the review's `form` and `reviewDate`. The date follows today unless the note has unsaved
 * edits, so a note started on Sunday night is saved to the week that it describes.
 */
export function useReviewForm() {
  const today = useToday();
  const [reviewDate, setReviewDate] = useState(today);
  const weekStart = getWeekStart(reviewDate);
  const savedNote = useSelector(state => selectWeeklyReview(state, weekStart)?.note ?? '');
  const form = useForm({ resolver: yupResolver(reviewSchema), values: { note: savedNote } });
  if (reviewDate !== today && form.getValues('note') === savedNote) setReviewDate(today);
  return { form, reviewDate };
}

/** Returns a ref for a ScrollView whose last child is a field, and scrolls it above the keyboard. */
export function useScrollToEndOnKeyboard() {
  const scrollRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollRef.current?.scrollToEnd(),
      );
      return () => subscription.remove();
    }, []),
  );
  return scrollRef;
}
