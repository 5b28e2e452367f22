import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  DeferredContent,
  IconAction,
  Row,
  sizes,
  spacing,
  Typography,
} from '../design-system';
import { useLocale } from '../i18n';
import { PageScrollView } from './PageScrollView';

/**
 * The frame of a pushed screen: a back button and a centred title, the content, and a `footer` that
 * stays above the keyboard. Pass `isScrollable={false}` when the content scrolls itself.
 */
export function StackPage({
  title,
  subtitle,
  headerAction,
  footer,
  floatingButton,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <Row gap="sm" style={[styles.header, { marginTop: insets.top }]}>
        <IconAction icon="back" label={t('action.back')} onPress={() => navigation.goBack()} />
        <View style={styles.fill}>
          <Typography
            variant="subheading"
            align="center"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Typography>
          {Boolean(subtitle) && (
            <Typography
              variant="caption"
              color="muted"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {subtitle}
            </Typography>
          )}
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </Row>
      <DeferredContent>
        <View style={styles.fill}>
          {isScrollable ? (
            <PageScrollView ref={scrollRef} hasFloatingButton={Boolean(floatingButton)}>
              {children}
            </PageScrollView>
          ) : (
            children
          )}
          {floatingButton}
        </View>
        <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: insets.bottom }]}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </DeferredContent>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  headerAction: { minWidth: sizes.touchTarget },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
