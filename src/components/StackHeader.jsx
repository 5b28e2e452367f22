import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction, Row, sizes, spacing, Typography } from '../design-system';
import { useLocale } from '../i18n';

/** A back button, a centred title and an optional `action`. */
export const StackHeader = memo(function StackHeaderContent({ title, subtitle, action }) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Row gap="sm" style={[styles.header, { marginTop: insets.top }]}>
      <IconAction icon="back" label={t('action.back')} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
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
      <View style={styles.action}>{action}</View>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
