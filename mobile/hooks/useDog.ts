import { type Dog, type DogFile } from "@wagday/core";
import { useShallow } from "zustand/react/shallow";
import { usePreferences } from "@/stores/preferences";
import { useRecords } from "@/stores/records";

/** Nothing once the dog is gone, which another phone can cause at any moment. */
export const useDog = (dogId: string | undefined): DogFile | undefined =>
  useRecords(({ files }) => files.find(({ dog }) => dog.id === dogId));

function useSelected<T>(pick: (file: DogFile | undefined) => T): T {
  const selectedId = usePreferences(({ selectedDogId }) => selectedDogId);
  return useRecords(({ files }) =>
    pick(files.find(({ dog }) => dog.id === selectedId) ?? files[0]),
  );
}

export const useSelectedFile = (): DogFile | undefined => useSelected((file) => file);

// These two don't change with a tick, so what uses them doesn't redraw.
export const useSelectedDog = (): Dog | undefined => useSelected((file) => file?.dog);
export const useDogs = (): Dog[] =>
  useRecords(useShallow(({ files }) => files.map(({ dog }) => dog)));
