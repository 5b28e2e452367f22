import { yupResolver } from '@hookform/resolvers/yup';
import { CommonActions } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useForm } from 'react-hook-form';
import { EditorPage } from '../../../components/EditorPage';
import { FormDateField } from '../../../components/FormDateField';
import { FormChoiceField } from '../../../components/FormChoiceField';
import { FormTextField } from '../../../components/FormTextField';
import { ROUTES } from '../../../components/routes';
import { toMonth } from '../../../domain/calendar';
import { SKILL_IDS } from '../../../domain/catalog';
import { parseMinutes } from '../../../domain/duration';
import { correctSession, createManualSession } from '../../../domain/sessionEntry';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { sessionsChanged } from '../../../stores/sessions';
import { createSessionSchema, MIN_SESSION_DATE } from '../schema';

export function SessionEditorScreen({ navigation, route }) {
  const { t } = useLocale('studyLog');
  const today = useToday();
  const session = route.params?.session;
  const form = useForm({
    resolver: yupResolver(createSessionSchema({ today, session })),
    defaultValues: {
      minutes: String(session?.minutes ?? ''),
      date: session?.date ?? today,
      skillId: session?.skillId ?? SKILL_IDS[0],
    },
  });

  function showMonthInLog(month) {
    const logRoute = navigation.getState().routes.find(({ name }) => name === ROUTES.studyLog);
    navigation.dispatch({ ...CommonActions.setParams({ month }), source: logRoute.key });
  }

  function createSaveAction(values) {
    const entry = { ...values, minutes: parseMinutes(values.minutes) };
    showMonthInLog(toMonth(entry.date));
    return session
      ? sessionsChanged({ removed: [session], added: [correctSession(session, entry)] })
      : sessionsChanged({ added: [createManualSession(nanoid(), entry)] });
  }

  return (
    <EditorPage
      title={session ? t('editor.editTitle') : t('add')}
      form={form}
      createSaveAction={createSaveAction}
      deletion={
        session && {
          title: t('editor.deleteTitle'),
          message: t('editor.deleteMessage'),
          action: sessionsChanged({ removed: [session] }),
        }
      }
    >
      <FormTextField
        form={form}
        name="minutes"
        label={t('editor.minutes')}
        placeholder={t('editor.minutesPlaceholder')}
        inputMode="numeric"
        autoFocus={!session}
      />
      <FormDateField
        form={form}
        name="date"
        label={t('editor.date')}
        minimumDate={MIN_SESSION_DATE}
        maximumDate={today}
      />
      <FormChoiceField
        form={form}
        name="skillId"
        label={t('editor.skill')}
        options={SKILL_IDS.map(value => ({
          value,
          icon: value,
          label: t(`common:skill.${value}`),
        }))}
      />
    </EditorPage>
  );
}
