import { usePreventRemove } from 'expo-router';
import { useFormikContext } from 'formik';
import { useServices } from '../../services.ts';

/** Asks before Back, Cancel or a swipe closes an edited form. To leave without the question, reset the form first. */
export function LeaveGuard(): null {
  const { dirty, isSubmitting, resetForm } = useFormikContext();
  const { dialogs } = useServices();

  async function askThen(leave: () => void): Promise<void> {
    const answer = await dialogs.ask({
      title: 'Discard your changes?',
      choices: [{ value: 'discard', label: 'Discard', destructive: true }],
      cancelLabel: 'Keep editing',
    });
    if (!answer) return;

    resetForm();
    leave();
  }

  usePreventRemove(dirty && !isSubmitting, ({ repeat }) => void askThen(repeat));
  return null;
}
