import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { object, string } from 'yup';
import { BirthYearField } from '../../../components/BirthYearField';
import { KeyboardSafeView } from '../../../components/KeyboardSafeView';
import { ROUTES } from '../../../components/routes';
import {
  Button,
  Card,
  ChoiceCard,
  FieldFrame,
  shadows,
  spacing,
  Stack,
  useTheme,
} from '../../../design-system';
import { createBirthYearRule } from '../../../domain/birthYear';
import { parseYear } from '../../../domain/year';
import { COURSES } from '../../../domain/catalog';
import { useLocale } from '../../../i18n';
import { DEFAULT_SETTINGS, settingsChanged } from '../../../stores/settings';
import { Hero } from '../components/Hero';

export function OnboardingScreen({ navigation }) {
  const { t } = useLocale('onboarding');
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const schema = object({
    birthYear: createBirthYearRule(new Date().getFullYear()),
    course: string(),
  });
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { birthYear: '', course: DEFAULT_SETTINGS.course },
  });
  const { field: courseField } = useController({ control: form.control, name: 'course' });

  function finishOnboarding({ birthYear, course }) {
    dispatch(settingsChanged({ onboarded: true, birthYear: parseYear(birthYear), course }));
  }

  return (
    <KeyboardSafeView>
      <View style={{ height: insets.top, backgroundColor: colors.accentFill }} />
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" bounces={false}>
        <Hero />
        <Card gap="lg" style={styles.card}>
          <FieldFrame label={t('courseQuestion')}>
            <Stack gap="sm" role="radiogroup" aria-label={t('common:course.label')}>
              {COURSES.map(course => (
                <ChoiceCard
                  key={course}
                  title={t(`common:course.${course}`)}
                  subtitle={t(`common:courseDescription.${course}`)}
                  isSelected={courseField.value === course}
                  onPress={() => courseField.onChange(course)}
                />
              ))}
            </Stack>
          </FieldFrame>
          <BirthYearField form={form} />
        </Card>
        <Button
          kind="link"
          size="compact"
          label={t('restore')}
          onPress={() => navigation.navigate(ROUTES.restoreData)}
        />
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Button
          label={t('getStarted')}
          isBusy={form.formState.isSubmitSuccessful}
          onPress={form.handleSubmit(finishOnboarding, () =>
            scrollRef.current.scrollToEnd({ animated: false }),
          )}
        />
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: -spacing.xxl,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    boxShadow: shadows.raised,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
