import { useState, type ReactElement, type ReactNode } from "react";

import { getLocationNameError } from "../../lib/alerts/savedLocations";
import { collapseWhitespace } from "../../lib/text";
import type { SavedLocation } from "../../models/settings";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Text from "../ui/Text";
import DialogActions from "./DialogActions";
import LocationNameField from "./LocationNameField";

type Step = "edit" | "confirm-discard" | "confirm-delete";

interface LocationNameDialogProps {
  title: string;
  initialName?: string;
  /** The locations whose names are taken. */
  otherLocations: readonly SavedLocation[];
  onSave: (name: string) => void;
  /** Adds a delete button, which asks before it calls this. */
  onDelete?: () => void;
  onClose: () => void;
  /** Shown above the field. */
  children: ReactNode;
}

/** The questions replace the form inside one dialog, because iOS cannot stack sibling modals. */
export default function LocationNameDialog({
  title,
  initialName = "",
  otherLocations,
  onSave,
  onDelete,
  onClose,
  children,
}: LocationNameDialogProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [step, setStep] = useState<Step>("edit");
  const name = collapseWhitespace(text);
  const error = getLocationNameError(name, otherLocations);

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (error === undefined) onSave(name);
  }

  function handleBack(): void {
    if (name === initialName) onClose();
    else setStep("confirm-discard");
  }

  if (step !== "edit") {
    const isDeleting = step === "confirm-delete";
    return (
      <Dialog
        title={isDeleting ? `Delete ${initialName}?` : "Discard this name?"}
        onClose={() => setStep("edit")}
      >
        <Text tone="mutedForeground">
          {isDeleting ? "You'll no longer get alerts for it." : "What you typed hasn't been saved."}
        </Text>
        <DialogActions
          isDestructive
          cancelLabel="Keep"
          confirmLabel={isDeleting ? "Delete" : "Discard"}
          onCancel={() => setStep("edit")}
          onConfirm={isDeleting && onDelete ? onDelete : onClose}
        />
      </Dialog>
    );
  }

  return (
    <Dialog title={title} onClose={handleBack}>
      {children}
      <LocationNameField
        text={text}
        error={hasSubmitted ? error : undefined}
        onChangeText={setText}
        onSubmit={handleSubmit}
      />
      <DialogActions
        cancelLabel="Cancel"
        confirmLabel="Save"
        onCancel={onClose}
        onConfirm={handleSubmit}
      />
      {onDelete && (
        <Button
          variant="destructive"
          label="Delete location"
          onPress={() => setStep("confirm-delete")}
        />
      )}
    </Dialog>
  );
}
