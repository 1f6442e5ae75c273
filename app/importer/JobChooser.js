// What a tapped column can be. It takes the footer's place, so that the cells stay where they are.
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { choiceChips } from '@/components/fields/ChoiceField';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { JOBS } from '@/transfer/import';

const COMMON_JOBS = 6;
const MOST_OF_SCREEN = 0.4;

export function JobChooser({ title, value, onChange, onClose }) {
  const { t } = useText();
  const maxHeight = MOST_OF_SCREEN * useWindowDimensions().height;
  const [showsAll, setShowsAll] = useState(JOBS.indexOf(value) >= COMMON_JOBS);
  const options = JOBS.slice(0, showsAll ? undefined : COMMON_JOBS).map((job) => ({
    value: job,
    label: t(`importScreen.jobs.${job}`),
  }));
  return (
    <View testID="import-jobs">
      <View style={layout.row}>
        <Text role="status" variant="strong" numberOfLines={1} style={layout.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView style={{ maxHeight }}>
        <View role="radiogroup" aria-label={title} style={layout.wrap}>
          {choiceChips(options, value, onChange)}
          {!showsAll && (
            <Chip
              label={t('importScreen.moreJobs')}
              icon="ellipsis-horizontal"
              onPress={() => setShowsAll(true)}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
