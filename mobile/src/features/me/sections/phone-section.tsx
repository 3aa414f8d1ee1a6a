import { BugIcon } from 'phosphor-react-native/src/icons/Bug';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { useState, type ReactNode } from 'react';
import { UserError } from '../../../journal/failure.ts';
import { useStore } from '../../../journal/journal.ts';
import { IS_PARENT_LOCK_ON } from '../../../journal/parent-lock.ts';
import { useSetting } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { ListCard } from '../../../ui/list-row.tsx';
import { Section } from '../../../ui/section.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { useAction } from '../../../ui/use-action.ts';

export function PhoneSection(): ReactNode {
  return (
    <Section title="This phone">
      <ListCard>
        <ParentLockRow />
        <DiagnosticsRow />
      </ListCard>
    </Section>
  );
}

function ParentLockRow(): ReactNode {
  const { parentLock } = useServices();
  const store = useStore();
  const isOn = useSetting(IS_PARENT_LOCK_ON);

  // Turning it on asks too, so that no one sets a lock that they cannot open.
  const turn = useAction(async (on: boolean) => {
    const outcome = await parentLock.unlock(on ? 'Turn the parent lock on' : 'Turn the parent lock off');
    if (outcome === 'refused') return;
    if (outcome === 'unavailable' && on) throw new UserError('First give this phone a passcode, in its own Settings.');

    await store.write(({ saveSetting }) => saveSetting(IS_PARENT_LOCK_ON, on));
  });

  return (
    <SwitchRow
      icon={LockIcon}
      title="Parent lock"
      detail="Ask for this phone’s unlock before Me, buying, sharing and deleting"
      value={isOn === true}
      onChange={turn.run}
    />
  );
}

function DiagnosticsRow(): ReactNode {
  const { monitor } = useServices();
  const [isOn, setIsOn] = useState(monitor.isEnabled);

  function turn(on: boolean): void {
    monitor.setEnabled(on);
    setIsOn(on);
  }

  return (
    <SwitchRow
      icon={BugIcon}
      title="Send crash reports"
      detail="Never with names or notes"
      value={isOn}
      onChange={turn}
    />
  );
}
