// What a long export, backup or restore is doing, with a bar where its `share` is known.
import { View } from 'react-native';
import { Announced } from './Announced';
import { ProgressBar } from './ProgressBar';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';

export function Stage({ stage }) {
  const { t } = useText();
  if (!stage) return null;
  const label = t(`stage.${stage.name}`);
  return (
    <View style={layout.close}>
      <Announced tone="muted">{label}</Announced>
      {stage.share !== undefined && <ProgressBar share={stage.share} label={label} />}
    </View>
  );
}
