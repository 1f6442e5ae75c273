// The user's part of a total. A home that is not shared shows nothing.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { shareOf } from '@/core/share';
import { figureText } from '@/text/month';
import { partText } from '@/text/share';
import { Hint } from './Text';

/** With `isOfMonth` it says so, for a card whose figure is something else. */
export function YourShare({ minor, isExact = true, isOfMonth }) {
  const { share } = useHousehold().profile;
  const text = useText();
  if (!share) return null;
  return (
    <Hint tone="text" testID="your-share">
      {text.t(isOfMonth ? 'share.ofMonth' : 'share.yours', {
        part: partText(share, text),
        amount: figureText(shareOf(minor, share), isExact, text),
      })}
    </Hint>
  );
}
