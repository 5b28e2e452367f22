import { StyleSheet } from 'react-native';
import { IconAction, Pill, PillRow, Row, Stack, Typography } from '../../design-system';
import { PLAYBACK_SPEEDS } from '../../domain/playback';
import { useSetting } from '../../hooks/useSetting';
import { useLocale } from '../../i18n';

export function PlayerControls({ playback, lineCount, hasHandsFree }) {
  const { t } = useLocale('player');
  const [speed, setSpeed] = useSetting('playerSpeed');
  const [isAutoPlay, setIsAutoPlay] = useSetting('playerAutoPlay');
  const [isLoop, setIsLoop] = useSetting('playerLoop');
  const [isHandsFree, setIsHandsFree] = useSetting('playerHandsFree');
  const { lineIndex, isPlaying } = playback;
  const nextSpeed = PLAYBACK_SPEEDS[(PLAYBACK_SPEEDS.indexOf(speed) + 1) % PLAYBACK_SPEEDS.length];

  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Typography
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.2}
          style={styles.position}
        >
          {t('common:position', { position: lineIndex + 1, total: lineCount })}
        </Typography>
        <IconAction
          kind="plain"
          icon="skipPrevious"
          label={t('common:action.previous')}
          disabled={lineIndex === 0}
          onPress={() => playback.seek(lineIndex - 1)}
        />
        <IconAction
          kind="primary"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('pause') : t('play')}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <IconAction
          kind="plain"
          icon="skipNext"
          label={t('common:action.next')}
          onPress={() => playback.seek(lineIndex + 1)}
        />
        <Stack fill align="flex-end">
          <Pill
            label={`${speed}×`}
            aria-label={t('speed', { speed })}
            onPress={() => setSpeed(nextSpeed)}
          />
        </Stack>
      </Row>
      <PillRow justify="center">
        <Pill label={t('autoPlay')} isOn={isAutoPlay} onPress={() => setIsAutoPlay(!isAutoPlay)} />
        <Pill icon="loop" label={t('loop')} isOn={isLoop} onPress={() => setIsLoop(!isLoop)} />
        {hasHandsFree && (
          <Pill
            icon="handsFree"
            label={t('handsFree')}
            isOn={isHandsFree}
            onPress={() => setIsHandsFree(!isHandsFree)}
          />
        )}
      </PillRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1 },
});
