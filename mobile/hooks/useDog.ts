import type { DogFile } from "@wagday/core";
import { usePreferences } from "@/stores/preferences";
import { useRecords } from "@/stores/records";

/** Nothing once the dog is gone, which another phone can cause at any moment. */
export const useDog = (dogId: string | undefined): DogFile | undefined =>
  useRecords(({ files }) => files.find(({ dog }) => dog.id === dogId));

export function useSelectedDog(): DogFile | undefined {
  const selectedId = usePreferences(({ selectedDogId }) => selectedDogId);
  return useRecords(({ files }) => files.find(({ dog }) => dog.id === selectedId) ?? files[0]);
}
