import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { EditorPage } from '../../../components/EditorPage';
import { FormChoiceField } from '../../../components/FormChoiceField';
import { FormTextField } from '../../../components/FormTextField';
import { PHASES } from '../../../domain/catalog';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useLocale } from '../../../i18n';
import { deleteObjection, saveObjection, selectObjection } from '../../../stores/objections';
import { selectCourse } from '../../../stores/settings';
import { StartingPoints } from '../components/StartingPoints';
import { objectionSchema } from '../schema';

export function ObjectionEditorScreen({ route }) {
  const { t } = useLocale('objections');
  const objection = useEditedRecord(selectObjection, route.params?.objectionId);
  const course = useSelector(state => objection?.course ?? selectCourse(state));
  const form = useForm({
    resolver: yupResolver(objectionSchema),
    defaultValues: {
      customerLine: objection?.customerLine ?? '',
      reply: objection?.reply ?? '',
      phase: objection?.phase ?? PHASES[0],
    },
  });

  return (
    <EditorPage
      title={objection ? t('editor.editTitle') : t('common:screen.addObjection')}
      subtitle={t(`common:course.${course}`)}
      form={form}
      createSaveAction={values => saveObjection({ ...values, id: objection?.id })}
      deletion={
        objection && {
          title: t('editor.deleteTitle'),
          message: t('editor.deleteMessage'),
          action: deleteObjection(objection),
        }
      }
    >
      <FormTextField
        form={form}
        name="customerLine"
        label={t('editor.objection')}
        placeholder={t('editor.objectionPlaceholder')}
        autoFocus={!objection}
        multiline
      />
      <FormChoiceField
        form={form}
        name="phase"
        label={t('editor.phase')}
        options={PHASES.map(value => ({ value, label: t(`common:phase.${value}`) }))}
      />
      <FormTextField
        form={form}
        name="reply"
        label={t('common:yourReply')}
        hint={objection?.reply ? t('situation:wordingHint') : t('editor.replyHint')}
        multiline
      />
      <StartingPoints form={form} course={course} />
    </EditorPage>
  );
}
