import { useDispatch, useSelector } from 'react-redux';
import { Button, Row } from '../../design-system';
import { usePlayback } from '../../hooks/usePlayback';
import { useLocale } from '../../i18n';
import { markDrillFinished } from '../../stores/finishedDrillDates';
import { selectSettings } from '../../stores/settings';
import { StackPage } from '../StackPage';
import { PlayerControls } from './PlayerControls';
import { Transcript } from './Transcript';

/**
 * The read-aloud player, as a whole page.
 *
 * @param lines at least one `{ id, speaker, text }`
 * @param hasHandsFree whether the lines are a conversation that the user can answer
 * @param onFinish called each time that playback reaches the end
 * @param playingAction a button shown below the controls
 * @param finishedAction a Button with `fill`, shown beside "Play again" after the end
 * @param children shown in place of the lines after the end
 */
export function PlayerPage({
  lines,
  hasHandsFree = false,
  onFinish,
  playingAction,
  finishedAction,
  children,
  ...pageProps
}) {
  const { t } = useLocale('player');
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const isHandsFree = hasHandsFree && settings.playerHandsFree;
  const playback = usePlayback({
    lines,
    speed: settings.playerSpeed,
    isAutoPlay: settings.playerAutoPlay,
    isLoop: settings.playerLoop,
    isHandsFree,
    onFinish: () => {
      dispatch(markDrillFinished());
      onFinish?.();
    },
  });

  if (playback.isFinished) {
    const footer = (
      <Row align="stretch">
        <Button fill kind="soft" icon="retry" label={t('playAgain')} onPress={playback.play} />
        {finishedAction}
      </Row>
    );
    return (
      <StackPage footer={footer} {...pageProps}>
        {children}
      </StackPage>
    );
  }

  const footer = (
    <>
      <PlayerControls playback={playback} lineCount={lines.length} hasHandsFree={hasHandsFree} />
      {playingAction}
    </>
  );
  return (
    <StackPage isScrollable={false} footer={footer} {...pageProps}>
      <Transcript lines={lines} playback={playback} isHandsFree={isHandsFree} />
    </StackPage>
  );
}
