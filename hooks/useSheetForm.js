// What every form in a sheet does: hold its fields, save once, and ask before losing changes.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useText } from '@/context/text';
import { confirm } from '@/device/confirm';
import { useAction } from './useAction';
import { useToasts } from './useToasts';

export function useSheetForm(initialValues) {
  const navigation = useNavigation();
  const { t } = useText();
  const action = useAction();
  const [saved, setSaved] = useState(initialValues);
  const [values, setValues] = useState(saved);
  const [submitted, setSubmitted] = useState(false);
  // The sheet still takes taps while it slides away.
  const finished = useRef(false);

  // An earlier message would cover the form.
  const { clearMessage } = useToasts();
  useEffect(clearMessage, [clearMessage]);

  const hasChanges = Object.keys(values).some((name) => values[name] !== saved[name]);
  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      accept: t('common.discard'),
      decline: t('common.keepEditing'),
    };
    if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  const run = (work) => finished.current || action.run(work);

  return {
    values,
    /** The values that the form opened with, or was last restarted with. */
    saved,
    submitted,
    busy: action.busy,
    failure: action.failure,
    set: (name) => (value) => setValues((current) => ({ ...current, [name]: value })),
    run,
    submit(faults, work) {
      setSubmitted(true);
      if (!faults.some(Boolean)) run(work);
    },
    restart(next) {
      setSaved(next);
      setValues(next);
      setSubmitted(false);
    },
    finish() {
      finished.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
    /** A fault's message. An empty field is not a fault until Save has been tried. */
    messageFor: (field, fault) =>
      fault && (submitted || fault !== 'empty') ? t(`${field}.${fault}`) : null,
  };
}
