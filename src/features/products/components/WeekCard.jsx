import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  createStyles,
  IconTile,
  Row,
  Stack,
  Typography,
} from '../../../design-system';
import {
  getWeekStatus,
  MIN_SUMMARY_LENGTH,
  PASSING_SCORE,
  REQUIRED_READ_COUNT,
} from '../../../domain/product';
import { toWholePercent } from '../../../domain/score';
import { useLocale } from '../../../i18n';
import { WEEK_TASKS } from '../weekTasks';
import { WeekProgress } from './WeekProgress';

const STATUS_TILES = {
  complete: { icon: 'check', tone: 'success' },
  locked: { icon: 'lock', tone: 'neutral' },
};
const TARGETS = {
  minLength: MIN_SUMMARY_LENGTH,
  readCount: REQUIRED_READ_COUNT,
  percent: toWholePercent(PASSING_SCORE),
};

/** One week of the programme. A complete week can be repeated from here. */
export function WeekCard({ product, week }) {
  const styles = useStyles();
  const { t } = useLocale('products');
  const navigation = useNavigation();
  const status = getWeekStatus(product, week);
  const { route, icon } = WEEK_TASKS[week];
  return (
    <Card style={status === 'current' && styles.current}>
      <Row accessible>
        <IconTile icon={icon} {...STATUS_TILES[status]} />
        <Stack gap="xxs" fill>
          <Typography variant="tag" color={status === 'current' ? 'accent' : 'faint'}>
            {t(`weekStatus.${status}`, { week })}
          </Typography>
          <Typography variant="subheading" role="heading" aria-level={3}>
            {t(`week.${week}.title`)}
          </Typography>
        </Stack>
      </Row>
      {status !== 'complete' && (
        <Typography color="muted">{t(`week.${week}.task`, TARGETS)}</Typography>
      )}
      {status !== 'locked' && <WeekProgress product={product} week={week} />}
      {status === 'complete' && (
        <Button
          kind="soft"
          size="compact"
          icon={icon}
          label={week === 1 ? t('summary.edit') : t(`week.${week}.action`)}
          onPress={() => navigation.navigate(route, { productId: product.id })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({ current: { borderColor: colors.accent } }));
