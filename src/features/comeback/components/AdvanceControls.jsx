import { StyleSheet } from 'react-native';
import { Button, Row, sizes, Typography } from '../../../design-system';

/**
 * The button that starts a round, above the row in which the answer buttons appear. A double tap
 * therefore cannot answer the new round, and a tap just after the timeout cannot skip the reveal.
 */
export function AdvanceControls({ label, onPress, hint, children }) {
  return (
    <>
      <Button size="thumb" label={label} onPress={onPress} />
      <Row style={styles.answerRow}>
        {children}
        {hint && (
          <Typography
            variant="caption"
            color="muted"
            align={children ? 'left' : 'center'}
            maxFontSizeMultiplier={1.3}
            style={styles.hint}
          >
            {hint}
          </Typography>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  answerRow: { minHeight: sizes.floatingButton },
  hint: { flex: 1 },
});
