import { memo } from 'react';
import { View } from 'react-native';
import { Button, createStyles, radius, spacing, Typography } from '../design-system';
import { useLocale } from '../i18n';

/**
 * One line of a conversation: the customer's on the left, the rep's on the right. `caption` replaces
 * the speaker's name; `isCurrent` highlights the line; `action` holds the props of a link button.
 */
export const SpeechBubble = memo(function SpeechBubbleContent({
  speaker,
  text,
  caption,
  isCurrent = false,
  action,
}) {
  const styles = useStyles();
  const { t } = useLocale('player');
  const captionColor = speaker === 'rep' ? 'accent' : 'muted';
  return (
    <View
      aria-current={isCurrent}
      style={[styles.bubble, styles[speaker], isCurrent && styles.current]}
    >
      <Typography variant="tag" color={isCurrent ? 'onFill' : captionColor}>
        {caption ?? t(`speaker.${speaker}`)}
      </Typography>
      <Typography variant="spoken" color={isCurrent ? 'onFill' : 'text'}>
        {text}
      </Typography>
      {action && <Button kind="link" size="compact" style={styles.action} {...action} />}
    </View>
  );
});

const useStyles = createStyles(colors => ({
  bubble: {
    maxWidth: '90%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  customer: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  rep: {
    alignSelf: 'flex-end',
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.accentSoft,
  },
  action: { alignSelf: 'flex-end', marginTop: -spacing.xs, marginBottom: -spacing.md },
  current: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
