import { Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { BookCover } from './BookCover';

export function BookHeading({ book }) {
  const { t } = useLocale('industry');
  return (
    <Stack gap="lg" align="center">
      <BookCover book={book} size="large" />
      <Stack gap="xs">
        <Typography variant="heading" align="center" role="heading" aria-level={2}>
          {book.title}
        </Typography>
        <Typography color="muted" align="center">
          {book.authors ?? t('primer.byline')}
        </Typography>
      </Stack>
    </Stack>
  );
}
