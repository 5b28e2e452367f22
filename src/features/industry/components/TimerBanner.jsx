import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { getBook } from '../../../content/industries';
import {
  createStyles,
  Icon,
  IconAction,
  Row,
  sizes,
  spacing,
  Stack,
  Touchable,
  Typography,
} from '../../../design-system';
import { isRunning } from '../../../domain/bookTimer';
import { useLocale } from '../../../i18n';
import {
  pauseBookTimer,
  selectBookTimer,
  selectTimedBookId,
  startBookTimer,
} from '../../../stores/bookTimer';
import { ElapsedTime } from './ElapsedTime';

/** A bar that shows the running or paused timer and opens it. Renders nothing without one. */
export function TimerBanner() {
  const styles = useStyles();
  const { t, language } = useLocale('industry');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const bookId = useSelector(selectTimedBookId);
  const timer = useSelector(selectBookTimer);
  if (bookId === null) return null;

  const { title } = getBook(language, bookId);
  const status = isRunning(timer) ? t('timer.running') : t('timer.paused');
  const toggleProps = isRunning(timer)
    ? { icon: 'pause', label: t('banner.pause'), onPress: () => dispatch(pauseBookTimer()) }
    : { icon: 'play', label: t('banner.resume'), onPress: () => dispatch(startBookTimer(bookId)) };
  return (
    <Row style={styles.banner}>
      <Touchable
        aria-label={t('timer.open')}
        accessibilityHint={`${status}, ${title}`}
        onPress={() => navigation.navigate(ROUTES.bookTimer, { bookId })}
        style={styles.link}
      >
        <Icon name="timer" size={24} />
        <Stack gap="xxs" fill>
          <Typography variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Typography>
          <Typography variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {status}
          </Typography>
        </Stack>
        <ElapsedTime
          timer={timer}
          variant="subheading"
          color={isRunning(timer) ? 'accent' : 'muted'}
          maxFontSizeMultiplier={1.3}
        />
      </Touchable>
      <IconAction kind="soft" {...toggleProps} />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.raised,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
}));
