import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, DeferredContent, Row, spacing, Stack, Typography } from '../design-system';
import { PageScrollView } from './PageScrollView';

/**
 * The frame of a tab's root screen: a large title under a caption, then scrolling content.
 * `initialContent` is painted with the title, and `children` in the next render.
 */
export function TabPage({
  caption,
  title,
  headerAction,
  floatingButton,
  initialContent,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <PageScrollView hasFloatingButton={Boolean(floatingButton)}>
        <Row style={styles.header}>
          <Stack gap="xxs" fill>
            <Typography color="muted">{caption}</Typography>
            <Typography variant="display" role="heading">
              {title}
            </Typography>
          </Stack>
          {headerAction}
        </Row>
        {initialContent}
        <DeferredContent>{children}</DeferredContent>
      </PageScrollView>
      {floatingButton}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingTop: spacing.sm },
}));
