import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EditorPage } from '../../../components/EditorPage';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../design-system';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { bonusRemoved, saveBonus, selectBonus } from '../../../stores/bonuses';
import { AmountField } from '../components/AmountField';
import { HiddenAmountsCard } from '../components/HiddenAmountsCard';
import { MonthField } from '../components/MonthField';
import { toBonus, toBonusTexts } from '../formValues';
import { useCurrentMonth } from '../hooks';
import { createBonusSchema } from '../schema';

export function BonusEditorScreen({ route }) {
  const { t } = useLocale('salary');
  const currentMonth = useCurrentMonth();
  const bonus = useEditedRecord(selectBonus, route.params?.bonusId);
  const [hideAmounts] = useSetting('hideAmounts');
  const [isMasked, setIsMasked] = useState(hideAmounts && Boolean(bonus));
  const form = useForm({
    resolver: yupResolver(createBonusSchema(currentMonth)),
    defaultValues: bonus
      ? toBonusTexts(bonus)
      : { month: currentMonth, label: '', gross: '', takeHome: '' },
  });

  return (
    <EditorPage
      title={bonus ? t('bonus.editTitle') : t('bonus.add')}
      form={form}
      createSaveAction={formValues => saveBonus({ ...toBonus(formValues), id: bonus?.id })}
      deletion={
        bonus && {
          title: t('bonus.deleteTitle'),
          message: t('bonus.deleteMessage'),
          action: bonusRemoved(bonus.id),
        }
      }
    >
      <MonthField form={form} />
      {isMasked ? (
        <HiddenAmountsCard onShow={() => setIsMasked(false)} />
      ) : (
        <>
          <AmountField form={form} name="takeHome" />
          <AmountField form={form} name="gross" placeholder={t('editor.optional')} />
        </>
      )}
      <FormTextField
        form={form}
        name="label"
        label={t('bonus.name')}
        placeholder={t('bonus.namePlaceholder')}
      />
      <Notice message={t('bonus.explanation')} />
    </EditorPage>
  );
}
