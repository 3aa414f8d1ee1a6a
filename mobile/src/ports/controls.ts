import type { WallTime } from '@journal/domain/days';

export type Question<Value extends string> = {
  title: string;
  message?: string;
  /**
   * One or two. With Cancel, that is all that Android's alert has room for. The last is the main button, which iOS
   * also makes the default unless it is destructive.
   */
  choices: readonly { value: Value; label: string; destructive?: boolean }[];
  /** "Cancel" unless given. */
  cancelLabel?: string;
};

export type Dialogs = {
  /** Shows the system's alert. Resolves to undefined when it is cancelled. */
  ask: <Value extends string>(question: Question<Value>) => Promise<Value | undefined>;
};

/** The picker is open for as long as it is mounted. It knows no time zone. */
export type DateTimePickerProps = {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: WallTime;
  onPick: (value: WallTime) => void;
  onCancel: () => void;
};

export type Haptics = {
  selected: () => void;
  saved: () => void;
  celebrated: () => void;
  failed: () => void;
};
