import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { AdvanceControls } from './AdvanceControls';

export function SessionControls({ session }) {
  const { t } = useLocale('comeback');
  const navigation = useNavigation();
  const { stage, results, startSession, continueSession } = session;

  if (stage === 'idle') {
    return (
      <AdvanceControls
        label={t('common:action.start')}
        onPress={startSession}
        hint={t('startHint')}
      />
    );
  }
  if (stage === 'voided') {
    return (
      <AdvanceControls
        label={t('voided.continue')}
        onPress={continueSession}
        hint={t('startHint')}
      />
    );
  }
  if (stage === 'revealed') {
    const { recalled } = results[results.length - 1].round;
    return (
      <AdvanceControls
        label={t('common:action.next')}
        onPress={continueSession}
        hint={recalled ? t('correctionHint') : t('missHint')}
      >
        {recalled && (
          <Button
            kind="outline"
            size="compact"
            label={t('missed')}
            onPress={session.correctToMissed}
          />
        )}
      </AdvanceControls>
    );
  }
  if (stage === 'finished') {
    return (
      <AdvanceControls label={t('again')} onPress={startSession}>
        <Button
          fill
          kind="soft"
          label={t('common:action.done')}
          onPress={() => navigation.goBack()}
        />
      </AdvanceControls>
    );
  }

  const answerProps = { fill: true, size: 'thumb', disabled: stage === 'starting' };
  return (
    <Row align="stretch">
      <Button
        {...answerProps}
        kind="outline"
        icon="close"
        label={t('missed')}
        onPress={() => session.answerRound(false)}
      />
      <Button
        {...answerProps}
        icon="check"
        label={t('recalled')}
        onPress={() => session.answerRound(true)}
      />
    </Row>
  );
}
