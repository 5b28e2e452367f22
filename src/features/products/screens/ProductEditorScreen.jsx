import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { EditorPage } from '../../../components/EditorPage';
import { FormTextField } from '../../../components/FormTextField';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useLocale } from '../../../i18n';
import { productRemoved, saveProduct, selectProduct } from '../../../stores/products';
import { productSchema } from '../schema';

export function ProductEditorScreen({ route }) {
  const { t } = useLocale('products');
  const product = useEditedRecord(selectProduct, route.params?.productId);
  const form = useForm({
    resolver: yupResolver(productSchema),
    defaultValues: { name: product?.name ?? '', description: product?.description ?? '' },
  });

  return (
    <EditorPage
      title={product ? t('editor.editTitle') : t('add')}
      form={form}
      createSaveAction={values => saveProduct({ ...values, id: product?.id })}
      deletion={
        product && {
          title: t('editor.deleteTitle'),
          message: t('editor.deleteMessage'),
          action: productRemoved(product.id),
        }
      }
    >
      <FormTextField
        form={form}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoFocus={!product}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('description')}
        hint={t('editor.descriptionHint')}
        multiline
      />
    </EditorPage>
  );
}
