import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BirthYearField } from '../../../components/BirthYearField';
import { EditorPage } from '../../../components/EditorPage';
import { createBirthYearRule } from '../../../domain/birthYear';
import { parseYear } from '../../../domain/year';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { settingsChanged } from '../../../stores/settings';

export function BirthYearScreen() {
  const { t } = useLocale();
  const [birthYear] = useSetting('birthYear');
  const form = useForm({
    resolver: yupResolver(object({ birthYear: createBirthYearRule(new Date().getFullYear()) })),
    defaultValues: { birthYear: String(birthYear ?? '') },
  });
  return (
    <EditorPage
      title={t('birthYear.label')}
      form={form}
      createSaveAction={values => settingsChanged({ birthYear: parseYear(values.birthYear) })}
    >
      <BirthYearField form={form} />
    </EditorPage>
  );
}
