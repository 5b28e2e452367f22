import { BulletList } from '../../../components/BulletList';
import { getSituationTree } from '../../../content/situations';
import { Card, Disclosure, Stack, Typography, useAnnouncement } from '../../../design-system';
import { useLocale } from '../../../i18n';

const NOTE_NAMES = ['feeling', 'aim', 'works', 'avoid', 'signal'];
const LIST_BULLETS = {
  works: { icon: 'check', color: 'success' },
  avoid: { icon: 'close', color: 'danger' },
};

/** The notes of one phase in full, or of several phases folded under their names. */
export function ReviewNotes({ course, phases }) {
  const { t, language } = useLocale('situation');
  useAnnouncement(t('reviewNotes'));

  function renderNotes(phase, Container) {
    const { reviewNotes } = getSituationTree(language, course, phase);
    return NOTE_NAMES.map(name => (
      <Container key={name} gap="xs">
        <Typography variant="label" color="muted" role="heading" aria-level={3}>
          {t(`note.${name}`)}
        </Typography>
        {LIST_BULLETS[name] ? (
          <BulletList items={reviewNotes[name]} {...LIST_BULLETS[name]} />
        ) : (
          <Typography variant="reading">{reviewNotes[name]}</Typography>
        )}
      </Container>
    ));
  }

  return (
    <Stack>
      <Typography variant="title" role="heading" aria-level={2}>
        {t('reviewNotes')}
      </Typography>
      {phases.length === 1
        ? renderNotes(phases[0], Card)
        : phases.map(phase => (
            <Card key={phase}>
              <Disclosure label={t(`common:phase.${phase}`)}>
                {renderNotes(phase, Stack)}
              </Disclosure>
            </Card>
          ))}
    </Stack>
  );
}
