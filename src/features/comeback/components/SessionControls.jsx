import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row, sizes, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function SessionControls({ session }) {
  const { t } = useLocale('comeback');
  const navigation = useNavigation();
  const { stage, results } = session;

  if (stage === 'idle') {
    return <Button size="thumb" label={t('common:action.start')} onPress={session.startSession} />;
  }
  if (stage === 'voided') {
    return <Button size="thumb" label={t('voided.continue')} onPress={session.continueSession} />;
  }
  if (stage === 'prompt') {
    return (
      <Row align="stretch">
        <Button
          fill
          size="thumb"
          kind="outline"
          icon="close"
          label={t('missed')}
          onPress={() => session.answerRound(false)}
        />
        <Button
          fill
          size="thumb"
          icon="check"
          label={t('recalled')}
          onPress={() => session.answerRound(true)}
        />
      </Row>
    );
  }
  if (stage === 'finished') {
    return (
      <Row align="stretch">
        <Button
          fill
          kind="soft"
          label={t('common:action.done')}
          onPress={() => navigation.goBack()}
        />
        <Button fill label={t('again')} onPress={session.startSession} />
      </Row>
    );
  }

  // "Next" sits above where the answer buttons were, so a tap just after the timeout cannot skip
  // the reveal.
  const { recalled } = results[results.length - 1].round;
  return (
    <>
      <Button size="thumb" label={t('common:action.next')} onPress={session.continueSession} />
      <Row style={styles.answerSlot}>
        {recalled && (
          <Button
            kind="outline"
            size="compact"
            label={t('missed')}
            onPress={session.correctToMissed}
          />
        )}
        <Typography
          variant="caption"
          color="muted"
          align={recalled ? 'left' : 'center'}
          style={styles.hint}
        >
          {recalled ? t('correctionHint') : t('missHint')}
        </Typography>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  answerSlot: { minHeight: sizes.floatingButton },
  hint: { flex: 1 },
});
