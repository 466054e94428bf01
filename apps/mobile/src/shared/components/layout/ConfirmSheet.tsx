import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { messageOf } from "@/shared/api/ApiError";
import { Notice } from "../feedback/Notice";
import { Text } from "../ui/Text";
import { Sheet } from "./Sheet";
import { SheetActions } from "./SheetActions";

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** The sheet waits for it, then closes, or stays and shows why it failed. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children,
  ...actions
}: ConfirmSheetProps): ReactElement {
  const action = useMutation({ mutationFn: async () => onConfirm() });
  const close = (): void => {
    action.reset();
    onClose();
  };
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={close}
      footer={
        <>
          {action.error && <Notice tone="danger" message={messageOf(action.error)} />}
          <SheetActions
            {...actions}
            label={confirmLabel}
            loading={action.isPending}
            onConfirm={() => action.mutate(undefined, { onSuccess: close })}
            onCancel={close}
          />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
