import { StyleSheet } from 'react-native';
import { Card, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { BookHeading } from './BookHeading';
import { TimerReadout } from './TimerReadout';

/** The timer of a book that is read outside the app. */
export function TimerCard({ book }) {
  const { t } = useLocale('industry');
  return (
    <Card gap="xl" style={styles.card}>
      <TimerReadout bookId={book.id} />
      <BookHeading book={book} />
      <Typography variant="caption" color="faint" align="center">
        {t('timer.hint')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
