import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import CodeCard from '../../../components/codes/CodeCard';
import Divider from '../../../components/Divider';
import Checkbox from '../../../components/form/Checkbox';

const CHECKLIST_ITEMS = ['original', 'carteVitale', 'insuranceCard'];

const PickupPass = ({ code }) => {
  const { t } = useTranslation('prescriptions');
  const [checkedItems, setCheckedItems] = useState({});

  return (
    <>
      <CodeCard kind="prescription" code={code} />
      <AppText variant="secondary" color="textMuted" align="center">
        {t('pickup.hint')}
      </AppText>
      <Divider />
      <View>
        <AppText role="heading" variant="heading">
          {t('pickup.checklist')}
        </AppText>
        {CHECKLIST_ITEMS.map(item => (
          <Checkbox
            key={item}
            label={t(`pickup.${item}`)}
            value={checkedItems[item]}
            onChange={isChecked =>
              setCheckedItems({ ...checkedItems, [item]: isChecked })
            }
          />
        ))}
      </View>
    </>
  );
};

export default PickupPass;
