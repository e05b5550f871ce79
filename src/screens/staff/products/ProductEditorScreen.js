import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetStaffPharmacyQuery } from '../../../api/pharmacies';
import { useSaveProductMutation } from '../../../api/products';
import Card from '../../../components/Card';
import EditorLayout from '../../../components/EditorLayout';
import FormAmountField from '../../../components/form/FormAmountField';
import FormChoiceField from '../../../components/form/FormChoiceField';
import FormIntegerField from '../../../components/form/FormIntegerField';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import FormSwitchRow from '../../../components/form/FormSwitchRow';
import ScreenHeader from '../../../components/ScreenHeader';
import useRecordId from '../../../hooks/useRecordId';
import { formatAmount, parseAmount } from '../../../utils/money';
import { MAX_STOCK, PRODUCT_CATEGORIES } from '../../../utils/products';
import { showSuccessToast } from '../../../utils/toasts';

const MAX_NAME_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 2000;

const buildFormValues = product => ({
  name: product?.name ?? '',
  description: product?.description ?? '',
  category: product?.category ?? null,
  price: product ? formatAmount(product.priceCents) : '',
  initialStock: '',
  loyaltyEligible: product?.loyaltyEligible ?? false,
});

const ProductEditorScreen = ({ navigation, route }) => {
  const { product } = route.params;
  const { t } = useTranslation('products');
  const productId = useRecordId(product?.id);
  const [saveProduct] = useSaveProductMutation();
  const pharmacy = useGetStaffPharmacyQuery().currentData;
  const form = useForm({ defaultValues: buildFormValues(product) });
  const { control } = form;

  const submitProduct = async ({ price, initialStock, ...fields }) => {
    await saveProduct({
      productId,
      body: {
        ...fields,
        priceCents: parseAmount(price),
        initialStock: Number(initialStock),
      },
    }).unwrap();
    navigation.popTo('StaffProduct', { productId });
    showSuccessToast(t('editor.saved'));
  };

  return (
    <EditorLayout
      form={form}
      header={
        <ScreenHeader title={t(product ? 'editor.edit' : 'editor.new')} />
      }
      onSubmit={submitProduct}
    >
      <Card>
        <FormLimitedTextField
          control={control}
          name="name"
          label={t('editor.name')}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('price')}
        />
        <FormAmountField
          control={control}
          name="price"
          label={t('editor.price')}
        />
        {!product && (
          <FormIntegerField
            control={control}
            name="initialStock"
            label={t('editor.initialStock')}
            range={{ min: 0, max: MAX_STOCK }}
          />
        )}
        <FormLimitedTextField
          control={control}
          name="description"
          label={t('editor.description')}
          maxLength={MAX_DESCRIPTION_LENGTH}
          isOptional
          multiline
        />
      </Card>
      <Card>
        <FormChoiceField
          control={control}
          name="category"
          label={t('editor.category')}
          options={PRODUCT_CATEGORIES.map(value => ({
            value,
            label: t(`categories.${value}`),
          }))}
          rules={{ required: t('editor.categoryRequired') }}
        />
      </Card>
      {pharmacy?.loyaltyEnabled && (
        <Card>
          <FormSwitchRow
            control={control}
            name="loyaltyEligible"
            title={t('editor.loyaltyEligible')}
            subtitle={t('editor.loyaltyNote')}
          />
        </Card>
      )}
    </EditorLayout>
  );
};

export default ProductEditorScreen;
