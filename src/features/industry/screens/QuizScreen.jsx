import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getBook } from '../../../content/industries';
import { useServices } from '../../../hooks/useServices';
import { useLocale } from '../../../i18n';
import { saveQuizResult } from '../../../stores/quizResults';
import { QuestionPage } from '../components/QuestionPage';
import { ResultPage } from '../components/ResultPage';

export function QuizScreen({ route }) {
  const { language } = useLocale();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const book = getBook(language, route.params.bookId);
  const [answers, setAnswers] = useState([]);
  const isSavedRef = useRef(false);

  function answerItem(understood) {
    // A second tap on the last item can arrive before the next render.
    if (isSavedRef.current) return;
    const nextAnswers = [...answers, { itemId: book.quizItems[answers.length].id, understood }];
    setAnswers(nextAnswers);
    haptics.trigger('selection');
    if (nextAnswers.length === book.quizItems.length) {
      isSavedRef.current = true;
      dispatch(saveQuizResult({ bookId: book.id, answers: nextAnswers }));
    }
  }

  if (answers.length === book.quizItems.length) return <ResultPage book={book} answers={answers} />;
  return (
    <QuestionPage
      book={book}
      itemIndex={answers.length}
      onAnswer={answerItem}
      onUndo={() => setAnswers(answers.slice(0, -1))}
    />
  );
}
