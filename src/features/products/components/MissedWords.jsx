import { Card, createStyles, Section, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

/** The summary with its missed spans marked. A screen reader gets the missed spans alone. */
export function MissedWords({ spans }) {
  const styles = useStyles();
  const { t } = useLocale('products');
  const missedTexts = spans.filter(span => span.isMissed).map(span => span.text);

  function renderSpan({ text, isMissed }, index) {
    if (!isMissed) return text;
    return (
      <Typography
        key={index}
        testID="missed-words"
        variant="spokenStrong"
        color="danger"
        style={styles.missed}
      >
        {text}
      </Typography>
    );
  }

  return (
    <Section title={t('recite.missed')}>
      <Card accessible role="group" aria-label={missedTexts.join(', ')}>
        <Typography variant="caption" color="muted">
          {t('recite.legend')}
        </Typography>
        <Typography variant="spoken">{spans.map(renderSpan)}</Typography>
      </Card>
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  missed: { textDecorationLine: 'underline', backgroundColor: colors.dangerSoft },
}));
