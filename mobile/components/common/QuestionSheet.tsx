import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { openQuestion } from '../../utils/confirm';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

/** Shows what `confirm()` asks. */
export function QuestionSheet(): ReactElement | null {
  const question = useSyncExternalStore(openQuestion.subscribe, openQuestion.get);
  useEffect(() => () => openQuestion.get()?.answer(false), []);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <PillButton variant="outline" label={cancelLabel} onPress={() => answer(false)} />
          <PillButton
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </>
      }>
      {message ? <AppText tone="muted">{message}</AppText> : null}
    </Sheet>
  );
}
