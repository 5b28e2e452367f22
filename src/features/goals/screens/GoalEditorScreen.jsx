import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { EditorPage } from '../../../components/EditorPage';
import { FormDateField } from '../../../components/FormDateField';
import { FormTextField } from '../../../components/FormTextField';
import { shiftDate } from '../../../domain/calendar';
import { DUE_SOON_DAY_COUNT, GOAL_STATUSES, HORIZONS } from '../../../domain/goals';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { goalRemoved, saveGoal, selectGoal } from '../../../stores/goals';
import { SegmentedField } from '../components/SegmentedField';
import { SkillsField } from '../components/SkillsField';
import { createGoalSchema } from '../schema';

const MAX_PICKER_DATE = '2100-12-31';

export function GoalEditorScreen({ route }) {
  const { t } = useLocale('goals');
  const today = useToday();
  const goal = useEditedRecord(selectGoal, route.params?.goalId);
  const form = useForm({
    resolver: yupResolver(createGoalSchema({ today, savedDueDate: goal?.dueDate })),
    defaultValues: goal ?? {
      title: '',
      horizon: 'short',
      dueDate: shiftDate(today, DUE_SOON_DAY_COUNT),
      skillIds: [],
      status: 'active',
    },
  });

  return (
    <EditorPage
      title={goal ? t('editor.editTitle') : t('add')}
      form={form}
      createSaveAction={saveGoal}
      deletion={
        goal && {
          title: t('editor.deleteTitle'),
          message: t('editor.deleteMessage'),
          action: goalRemoved(goal.id),
        }
      }
    >
      <FormTextField
        form={form}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        autoFocus={!goal}
        enterKeyHint="done"
      />
      <SegmentedField
        form={form}
        name="horizon"
        label={t('horizon.label')}
        options={HORIZONS.map(value => ({ value, label: t(`horizon.${value}`) }))}
      />
      <FormDateField
        form={form}
        name="dueDate"
        label={t('editor.dueDate')}
        minimumDate={today}
        maximumDate={MAX_PICKER_DATE}
      />
      <SkillsField form={form} />
      <SegmentedField
        form={form}
        name="status"
        label={t('status.label')}
        options={GOAL_STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
      />
    </EditorPage>
  );
}
