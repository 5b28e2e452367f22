import { useEffect } from 'react';
import { Card, Notice, Pill, PillRow, showToast, Stack, Typography } from '../../../design-system';
import { ROUND_TIMEOUT_MS } from '../../../domain/comeback';
import { detectLanguage } from '../../../domain/text';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';

export function Reveal({ result: { reply, round } }) {
  const { t } = useLocale('comeback');
  const { speech } = useServices();
  const [speed] = useSetting('playerSpeed');

  useEffect(
    () => () => {
      speech.stop();
    },
    [speech],
  );

  function speakReply() {
    const text = reply.reply;
    speech
      .speak({ text, speed, speaker: 'rep', language: detectLanguage(text) })
      .catch(() => showToast(t('noVoice'), 'warning'));
  }

  const missMessage = round.responseMs >= ROUND_TIMEOUT_MS ? t('verdict.timedOut') : t('missed');
  return (
    <Stack>
      {round.recalled ? (
        <Notice
          tone="success"
          message={t('verdict.recalled', {
            time: t('common:seconds', { value: round.responseMs / 1000 }),
          })}
        />
      ) : (
        <Notice tone="danger" message={missMessage} />
      )}
      <Card gap="sm">
        <Typography variant="label" color="muted">
          {reply.customerLine}
        </Typography>
        <Stack gap="xxs">
          <Typography variant="tag" color="accent">
            {t('common:yourReply')}
          </Typography>
          <Typography variant="spokenStrong">{reply.reply}</Typography>
        </Stack>
        <PillRow justify="flex-end">
          <Pill icon="speaker" label={t('listen')} onPress={speakReply} />
        </PillRow>
      </Card>
    </Stack>
  );
}
