import { useLingui } from '@lingui/react/macro';
import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Keyboard, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonProps } from '../controls/button';
import { Text } from '../text/text';
import { useIsTopLayer } from './layers';

interface Prompt {
  title: string;
  message?: string;
  /** The way out; "Cancel" unless given. */
  cancelLabel?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  variant?: ButtonProps['variant'];
}

interface OpenDialog extends Prompt {
  choices: readonly Choice<string>[];
  answer: (value: string | null) => void;
}

const useDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Cancels the open dialog, and says whether there was one. */
export function cancelDialog(): boolean {
  const { dialog } = useDialog.getState();
  dialog?.answer(null);
  return dialog !== null;
}

/** Asks a question with several answers. Resolves to the chosen value, or null on cancel. */
export function choose<const Value extends string>(
  prompt: Prompt & { choices: readonly Choice<Value>[] },
): Promise<Value | null> {
  cancelDialog();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (value: string | null) => {
      useDialog.setState({ dialog: null });
      resolve(value as Value | null);
    };
    useDialog.setState({ dialog: { ...prompt, answer } });
  });
}

/** Asks yes or no. Works over a sheet too. */
export async function confirm({
  confirmLabel,
  destructive = false,
  ...prompt
}: Prompt & { confirmLabel: string; destructive?: boolean }): Promise<boolean> {
  const yes = { value: 'yes', label: confirmLabel, variant: destructive ? 'danger' : 'primary' } as const;
  return (await choose({ ...prompt, choices: [yes] })) !== null;
}

let focusedBefore: HTMLElement | null = null;

// The library moves a browser's focus only to and from buttons of its own. Without these, the keyboard would go on
// working the screen behind the dialog.
function takeFocus(event: Event): void {
  focusedBefore = document.activeElement as HTMLElement | null;
  (event.target as HTMLElement).focus();
}

function returnFocus(): void {
  // The answer may have given the focus to something else.
  if (document.activeElement === document.body) focusedBefore?.focus({ preventScroll: true });
}

/** Mounted by the app's frame and by each sheet. Only the topmost draws, so nothing opens behind a sheet. */
export function DialogHost({ sheetId }: { sheetId?: string }) {
  const { t } = useLingui();
  const dialog = useDialog((state) => state.dialog);
  const isTop = useIsTopLayer(sheetId);
  const overSheet = sheetId !== undefined;
  if (!dialog || !isTop) return null;
  return (
    <AlertDialog.Root open onOpenChange={cancelDialog} className="absolute inset-0">
      <AlertDialog.Overlay
        accessibilityViewIsModal
        className="absolute inset-0 items-center justify-center bg-scrim px-6 py-14"
      >
        <AlertDialog.Content
          onOpenAutoFocus={takeFocus}
          onCloseAutoFocus={returnFocus}
          tabIndex={-1}
          // Over a sheet, Escape reaches the sheet as well, which cancels the dialog itself.
          onEscapeKeyDown={(event) => overSheet && event.preventDefault()}
          className="max-h-full w-full max-w-88 overflow-hidden rounded-3xl bg-card web:outline-none"
        >
          <ScrollView bounces={false} className="grow-0" contentContainerClassName="gap-2 p-5">
            <AlertDialog.Title asChild>
              <Text variant="title" role="heading" aria-level={2}>
                {dialog.title}
              </Text>
            </AlertDialog.Title>
            {dialog.message ? (
              <AlertDialog.Description asChild>
                <Text tone="muted">{dialog.message}</Text>
              </AlertDialog.Description>
            ) : null}
            <View className="gap-2 pt-3">
              {dialog.choices.map(({ value, label, variant }) => (
                <Button
                  key={value}
                  size="small"
                  className="min-h-12"
                  label={label}
                  variant={variant}
                  onPress={() => dialog.answer(value)}
                />
              ))}
              <Button
                size="small"
                className="min-h-12"
                variant="secondary"
                label={dialog.cancelLabel ?? t`Cancel`}
                onPress={cancelDialog}
              />
            </View>
          </ScrollView>
        </AlertDialog.Content>
      </AlertDialog.Overlay>
    </AlertDialog.Root>
  );
}
