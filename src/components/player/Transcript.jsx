import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Notice, spacing } from '../../design-system';
import { useLocale } from '../../i18n';
import { PageList } from '../PageList';
import { SpeechBubble } from '../SpeechBubble';

/** How much of the previous line stays in view above the current one, in points. */
const SCROLL_OFFSET = 96;

/** The lines, scrolled to the current one. Hands-free mode hides a reply until it is spoken. */
export function Transcript({ lines, playback, isHandsFree }) {
  const { t } = useLocale('player');
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const { lineIndex, isAwaitingAnswer, isVoiceMissing } = playback;

  useEffect(() => {
    listRef.current?.scrollToIndex({
      index: lineIndex,
      viewOffset: -SCROLL_OFFSET,
      animated: !isMotionReduced,
    });
  }, [lineIndex, isMotionReduced]);

  function getVisibleText(line, index) {
    if (index === lineIndex && isAwaitingAnswer) return t('yourTurn');
    return isHandsFree && line.speaker === 'rep' && index > lineIndex ? '…' : line.text;
  }

  return (
    <>
      {isVoiceMissing && <Notice tone="warning" message={t('noVoice')} style={styles.notice} />}
      <PageList
        ref={listRef}
        data={lines}
        renderItem={({ item, index }) => (
          <SpeechBubble
            speaker={item.speaker}
            text={getVisibleText(item, index)}
            isCurrent={index === lineIndex}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
