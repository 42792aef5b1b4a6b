import { createContext, useContext, useState, type ReactNode } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { Button, type ButtonProps } from './button';

const settingStorageKey = 'console/shortcuts';

interface ShortcutsSetting {
  isEnabled: boolean;
  saveSetting: (isEnabled: boolean) => void;
}

const ShortcutsContext = createContext<ShortcutsSetting>({ isEnabled: true, saveSetting() {} });

/** Single-key shortcuts can be turned off, because speech input triggers them by accident. */
export function ShortcutsProvider({ children }: { children: ReactNode }) {
  const [isEnabled, setIsEnabled] = useState(
    () => localStorage.getItem(settingStorageKey) !== 'off',
  );
  function saveSetting(isEnabled: boolean) {
    localStorage.setItem(settingStorageKey, isEnabled ? 'on' : 'off');
    setIsEnabled(isEnabled);
  }
  return <ShortcutsContext value={{ isEnabled, saveSetting }}>{children}</ShortcutsContext>;
}

export function ShortcutsCheckbox() {
  const { isEnabled, saveSetting } = useContext(ShortcutsContext);
  return (
    <label className="choice">
      <input
        type="checkbox"
        checked={isEnabled}
        onChange={(event) => saveSetting(event.target.checked)}
      />
      Shortcuts
    </label>
  );
}

/** A held key must not decide the next case too, and Ctrl+S must not suspend anyone. */
function isUnintendedPress(event: KeyboardEvent): boolean {
  return event.repeat || event.ctrlKey || event.metaKey || event.altKey;
}

function isTextEntry({ target }: KeyboardEvent): boolean {
  return target instanceof HTMLInputElement && !['radio', 'checkbox'].includes(target.type);
}

export function useShortcut(key: string, onPress: () => void, isEnabled = true): void {
  const areShortcutsEnabled = useContext(ShortcutsContext).isEnabled;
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
  return useContext(ShortcutsContext).isEnabled ? <kbd aria-hidden>{shortcut}</kbd> : null;
}

type ShortcutButtonProps = ButtonProps & { shortcut: string; onClick: () => void };

export function ShortcutButton({ shortcut, children, ...buttonProps }: ShortcutButtonProps) {
  useShortcut(shortcut, buttonProps.onClick, !buttonProps.isBusy);
  return (
    <Button aria-keyshortcuts={shortcut} {...buttonProps}>
      {children}
      <KeyHint shortcut={shortcut} />
    </Button>
  );
}
