import { createContext, useContext, type ComponentProps } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';

/** Single-key shortcuts can be turned off, because speech input triggers them by accident. */
export const ShortcutsEnabledContext = createContext(true);

/** A held key must not decide the next case too, and Ctrl+S must not suspend anyone. */
function isUnintendedPress(event: KeyboardEvent): boolean {
  return event.repeat || event.ctrlKey || event.metaKey || event.altKey;
}

function isTextEntry({ target }: KeyboardEvent): boolean {
  return target instanceof HTMLInputElement && !['radio', 'checkbox'].includes(target.type);
}

export function useShortcut(key: string, onPress: () => void, isEnabled = true): void {
  const areShortcutsEnabled = useContext(ShortcutsEnabledContext);
  useHotkeys(key, onPress, {
    enabled: isEnabled && areShortcutsEnabled,
    // By character, not by physical key, so that the labels hold on every keyboard layout.
    useKey: true,
    enableOnFormTags: ['input'],
    ignoreEventWhen: (event) => isUnintendedPress(event) || isTextEntry(event),
    preventDefault: true,
  });
}

export function KeyHint({ shortcut }: { shortcut: string }) {
  return useContext(ShortcutsEnabledContext) ? <kbd aria-hidden>{shortcut}</kbd> : null;
}

type ShortcutButtonProps = ComponentProps<'button'> & { shortcut: string; onClick: () => void };

export function ShortcutButton({ shortcut, children, ...buttonProps }: ShortcutButtonProps) {
  useShortcut(shortcut, buttonProps.onClick, !buttonProps.disabled);
  return (
    <button aria-keyshortcuts={shortcut} {...buttonProps}>
      {children}
      <KeyHint shortcut={shortcut} />
    </button>
  );
}
