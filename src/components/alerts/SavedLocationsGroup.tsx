import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";

import { useLocationAction } from "../../hooks/useLocationAction";
import { useSetting, useStore } from "../../hooks/useStore";
import { formatCoordinate } from "../../lib/format/quantities";
import type { Coordinate } from "../../models/geo";
import { MAX_SAVED_LOCATION_COUNT, type SavedLocation } from "../../models/settings";
import LinkRow from "../ui/LinkRow";
import RowGroup from "../ui/RowGroup";
import EditLocationDialog from "./EditLocationDialog";
import SaveLocationDialog from "./SaveLocationDialog";

export default function SavedLocationsGroup(): ReactElement {
  const savedLocations = useSetting("savedLocations");
  const position = useStore("location", (state) => state.position);
  const locationAction = useLocationAction();
  const [coordinateToSave, setCoordinateToSave] = useState<Coordinate>();
  const [editedLocation, setEditedLocation] = useState<SavedLocation>();
  const isFull = savedLocations.length >= MAX_SAVED_LOCATION_COUNT;

  return (
    <>
      <RowGroup
        title={`Saved locations · ${savedLocations.length} of ${MAX_SAVED_LOCATION_COUNT}`}
        footnote={
          isFull
            ? "That's the most you can save. Delete one to add another."
            : "Watch home or a relative's house wherever you are. Touch and hold the map to save any place."
        }
      >
        {savedLocations.map((location) => (
          <LinkRow
            key={location.id}
            icon={MapPin}
            title={location.name}
            subtitle={formatCoordinate(location)}
            trailingIcon={Pencil}
            onPress={() => setEditedLocation(location)}
          />
        ))}
        {!isFull && (
          <LinkRow
            icon={Plus}
            title="Save where I am now"
            subtitle={position ? undefined : "Needs your location"}
            onPress={position ? () => setCoordinateToSave(position) : locationAction.onPress}
          />
        )}
      </RowGroup>
      {coordinateToSave && (
        <SaveLocationDialog
          coordinate={coordinateToSave}
          onClose={() => setCoordinateToSave(undefined)}
        />
      )}
      {editedLocation && (
        <EditLocationDialog
          location={editedLocation}
          onClose={() => setEditedLocation(undefined)}
        />
      )}
    </>
  );
}
