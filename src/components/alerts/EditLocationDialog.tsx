import type { ReactElement } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { useSetting } from "../../hooks/useStore";
import { formatCoordinate } from "../../lib/format/quantities";
import type { SavedLocation } from "../../models/settings";
import Text from "../ui/Text";
import LocationNameDialog from "./LocationNameDialog";

interface EditLocationDialogProps {
  location: SavedLocation;
  onClose: () => void;
}

export default function EditLocationDialog({
  location,
  onClose,
}: EditLocationDialogProps): ReactElement {
  const { updateSettings } = useRuntime().stores.settings.getState();
  const savedLocations = useSetting("savedLocations");
  const otherLocations = savedLocations.filter(({ id }) => id !== location.id);

  function handleSave(name: string): void {
    updateSettings({
      savedLocations: savedLocations.map((saved) =>
        saved.id === location.id ? { ...saved, name } : saved,
      ),
    });
    onClose();
  }

  function handleDelete(): void {
    updateSettings({ savedLocations: otherLocations });
    onClose();
  }

  return (
    <LocationNameDialog
      title="Edit location"
      initialName={location.name}
      otherLocations={otherLocations}
      onSave={handleSave}
      onDelete={handleDelete}
      onClose={onClose}
    >
      <Text tone="mutedForeground">{formatCoordinate(location)}</Text>
    </LocationNameDialog>
  );
}
