import { validate } from '@cook/rules';
import { useEffect, useRef, useState } from 'react';
import { get, useForm, useWatch } from 'react-hook-form';
import { revealFirstError } from '../components/fieldErrors';
import { toast } from '../components/toast';
import { problemText } from '../locales';
import { showFailure, useAction } from './useAction';

/**
 * A form checked by a schema from the rules, which the server applies too.
 *
 * `prepare(values)` shapes what was typed for the schema, `confirm(data)` may resolve to false to
 * hold the save, `send(data)` makes the request and `onSuccess(reply, data)` follows it.
 */
export function useAppForm({
  schema,
  defaultValues,
  prepare = (values) => values,
  confirm,
  send,
  onSuccess,
  onError,
}) {
  const { control, formState, getValues, reset, setValue } = useForm({ defaultValues });
  const values = useWatch({ control });
  const [refusal, setRefusal] = useState(null);
  const [confirming, setConfirming] = useState(false);
  // A quick reply can arrive before any render has seen the request start.
  const sending = useRef(false);

  const action = useAction(send, {
    onSuccess: (reply, data) => {
      reset(getValues());
      setRefusal(null);
      return onSuccess?.(reply, data);
    },
    onError: (error) => {
      if (error.problems) setRefusal({ problems: error.problems, byServer: true, values: getValues() });
      else if (!onError?.(error)) showFailure(error);
    },
  });

  useEffect(() => {
    if (refusal && !revealFirstError())
      toast(problemText(Object.values(refusal.problems)[0]), { tone: 'danger' });
  }, [refusal]);

  // Once a save has been refused, problems follow the typing. The server's last until their field changes.
  const unchanged = ([name]) =>
    JSON.stringify(get(values, name)) === JSON.stringify(get(refusal.values, name));
  const problems = {
    ...(refusal?.byServer && Object.fromEntries(Object.entries(refusal.problems).filter(unchanged))),
    ...(refusal && validate(schema, prepare(values)).problems),
  };

  const busy = action.isPending || confirming;

  async function submit() {
    if (busy || sending.current) return;
    const checked = validate(schema, prepare(getValues()));
    if (checked.problems) return setRefusal({ problems: checked.problems });
    if (confirm) {
      setConfirming(true);
      const agreed = await Promise.resolve(confirm(checked.data)).catch(showFailure);
      setConfirming(false);
      if (!agreed) return;
    }
    sending.current = true;
    action.mutate(checked.data, { onSettled: () => (sending.current = false) });
  }

  const set = (name, value) => setValue(name, value, { shouldDirty: true });

  function field(name) {
    const problem = problems[name];
    return {
      value: get(values, name),
      onChange: (value) => set(name, value),
      error: problem && problemText(problem),
    };
  }

  return {
    values,
    problems,
    field,
    set,
    submit,
    busy,
    serverError: action.error,
    unsaved: formState.isDirty && !action.isPending,
    isSending: () => sending.current,
    reset: (next) => {
      reset(next);
      setRefusal(null);
    },
  };
}
