// Says that the bills on show are the sample home's, and removes it in one tap.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';
import { useSampleHome } from '@/hooks/useSampleHome';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Banner() {
  const styles = useStyles();
  const { t } = useText();
  const sample = useSampleHome();
  return (
    <View style={styles.banner} testID="sample-banner">
      <Text variant="small" tone="onAccent" style={layout.fill}>
        {t('sample.label')}
      </Text>
      <Touchable onPress={sample.remove} style={styles.action} testID="sample-remove">
        <Text variant="label" tone="onAccent" style={styles.link}>
          {t('sample.remove')}
        </Text>
      </Touchable>
    </View>
  );
}

export const SampleBanner = () => useHousehold().profile.isSample && <Banner />;

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.accent,
  },
  action: { maxWidth: '50%', paddingHorizontal: space.md },
  link: { textDecorationLine: 'underline' },
}));
