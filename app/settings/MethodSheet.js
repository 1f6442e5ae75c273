// Chooses the forecast method of a whole home, later categories included.
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { METHOD_NAMES } from '@/core/forecast/methods';
import { homeMethod } from '@/core/homeSettings';
import { useSheetForm } from '@/hooks/useSheetForm';
import { setHomeMethod } from '@/storage/plans';

export function MethodSheet() {
  const household = useHousehold();
  const { write } = useDatabase();
  const { t } = useText();
  const form = useSheetForm({ method: homeMethod(household).method });
  const { method } = form.values;

  async function save() {
    if (method) await write(setHomeMethod, household.profile.id, method);
    form.finish();
  }

  return (
    <Sheet title={t('homeSettings.method')} form={{ save: () => form.run(save) }}>
      <View role="radiogroup" aria-label={t('homeSettings.method')} style={layout.close}>
        {METHOD_NAMES.map((name) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === method}
            icon={name === method ? 'radio-button-on' : 'radio-button-off'}
            ground={name === method ? 'goodTint' : 'soft'}
            label={t(`method.${name}`)}
            detail={t(`homeSettings.about.${name}`)}
            end={null}
            onPress={() => form.set('method')(name)}
          />
        ))}
      </View>
      <Hint>{t('homeSettings.methodHint')}</Hint>
    </Sheet>
  );
}
