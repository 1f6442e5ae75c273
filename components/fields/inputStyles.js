// The box that text inputs and pickers share.
import { radius, space, type } from '@/constants/theme';
import { themedStyles } from '@/context/theme';

export const useInputStyles = themedStyles((colors) => ({
  box: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.soft,
  },
  invalid: { borderColor: colors.danger },
}));
