// The user's part of what to put aside. With `forecasts` the year is that of several homes.
import { Hint } from '@/components/Text';
import { YourShare } from '@/components/YourShare';
import { useText } from '@/context/text';
import { shareOfSetAside } from '@/core/share';

export function SetAsideShare({ year, forecasts }) {
  const text = useText();
  if (!forecasts) return <YourShare minor={year.setAsideMinor} />;
  const minor = shareOfSetAside(
    year,
    forecasts.map(({ home }) => home),
  );
  if (minor === null) return null;
  return (
    <Hint tone="text" testID="your-share">
      {text.t('share.ofHomes', { amount: text.money(minor) })}
    </Hint>
  );
}
