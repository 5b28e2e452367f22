import { StyleSheet } from 'react-native';
import { spacing, Stack, Typography } from '../design-system';

/** A section of a page of prose: a heading, its `paragraphs`, and then any `children`. */
export function ArticleSection({ heading, paragraphs = [], children }) {
  return (
    <Stack style={styles.section}>
      <Typography variant="heading" role="heading" aria-level={2}>
        {heading}
      </Typography>
      {paragraphs.map(paragraph => (
        <Typography key={paragraph} variant="prose">
          {paragraph}
        </Typography>
      ))}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
