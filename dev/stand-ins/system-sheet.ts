type Button<Value> = { label: string; value: Value; destructive?: boolean };

type Sheet<Value> = {
  title: string;
  message?: string;
  content?: HTMLElement;
  buttons: readonly Button<Value>[];
  cancelLabel?: string;
  /** Closes the sheet, as Cancel would. */
  signal?: AbortSignal;
};

const STYLES = {
  dialog: `box-sizing: border-box; width: 320px; padding: 20px; border: 0; border-radius: 24px; text-align: center;
    color-scheme: light dark; font: 15px system-ui, sans-serif; box-shadow: 0 0 0 100vmax #0006`,
  title: 'margin: 0 0 8px; font-size: 17px',
  message: 'margin: 0 0 8px; white-space: pre-line',
  button: `display: block; width: 100%; min-height: 44px; margin-top: 8px; border: 0; border-radius: 22px;
    background: #8883; font: 600 16px system-ui, sans-serif; cursor: pointer`,
};

/** What the preview shows wherever a phone would show something of the system's. Undefined when it is cancelled. */
export function showSystemSheet<Value>(sheet: Sheet<Value>): Promise<Value | undefined> {
  const dialog = element('dialog', STYLES.dialog);
  dialog.ariaLabel = sheet.title;
  dialog.append(
    element('h2', STYLES.title, sheet.title),
    element('p', STYLES.message, sheet.message),
    sheet.content ?? '',
  );

  return new Promise((resolve) => {
    function close(value?: Value): void {
      dialog.remove();
      resolve(value);
    }

    const cancel: Button<undefined> = { label: sheet.cancelLabel ?? 'Cancel', value: undefined };
    for (const { label, value, destructive } of [...sheet.buttons, cancel]) {
      const button = element('button', STYLES.button, label);
      if (destructive) button.style.color = 'light-dark(#b02a30, #ee8f85)';
      button.onclick = () => close(value);
      dialog.append(button);
    }

    dialog.onclose = () => close();
    sheet.signal?.addEventListener('abort', () => close());
    document.body.append(dialog);
    dialog.showModal();
  });
}

/** A sheet with one button beside Cancel. True when that one is pressed. */
export async function confirmInSheet(label: string, sheet: Omit<Sheet<boolean>, 'buttons'>): Promise<boolean> {
  return (await showSystemSheet({ ...sheet, buttons: [{ label, value: true }] })) ?? false;
}

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  text: string = '',
): HTMLElementTagNameMap[Tag] {
  const created = document.createElement(tag);
  created.style.cssText = style;
  created.textContent = text;
  return created;
}
